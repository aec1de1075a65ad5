export { CheckInSheet as default } from '@/features/log/CheckInSheet';

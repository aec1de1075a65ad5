export { LogMenuSheet as default } from '@/features/log/LogMenuSheet';

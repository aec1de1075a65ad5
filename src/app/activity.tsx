export { ActivitySheet as default } from '@/features/activities/ActivitySheet';

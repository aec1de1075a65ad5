export { ActivityFormSheet as default } from '@/features/activities/ActivityFormSheet';

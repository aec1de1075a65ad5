export { WeekStartSheet as default } from '@/features/settings/WeekStartSheet';

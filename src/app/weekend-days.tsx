export { WeekendDaysSheet as default } from '@/features/settings/WeekendDaysSheet';

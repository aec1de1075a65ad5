export { ReminderSheet as default } from '@/features/settings/ReminderSheet';

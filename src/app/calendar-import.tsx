export { CalendarImportScreen as default } from '@/features/calendar-import/CalendarImportScreen';

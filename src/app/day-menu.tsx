export { DayMenuSheet as default } from '@/features/day-editor/DayMenuSheet';

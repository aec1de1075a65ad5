export { DayEditorScreen as default } from '@/features/day-editor/DayEditorScreen';

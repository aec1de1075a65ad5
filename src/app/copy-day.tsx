export { CopyDaySheet as default } from '@/features/day-editor/CopyDaySheet';

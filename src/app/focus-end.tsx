export { FocusEndSheet as default } from '@/features/focus/FocusEndSheet';

export { FocusSetupSheet as default } from '@/features/focus/FocusSetupSheet';

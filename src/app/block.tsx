export { BlockSheet as default } from '@/features/day-editor/BlockSheet';

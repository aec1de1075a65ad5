export { GoalSheet as default } from '@/features/settings/GoalSheet';

export { GoalStep as default } from '@/features/onboarding/GoalStep';

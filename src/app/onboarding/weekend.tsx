export { WeekendStep as default } from '@/features/onboarding/DayStep';

export { WeekdayStep as default } from '@/features/onboarding/DayStep';

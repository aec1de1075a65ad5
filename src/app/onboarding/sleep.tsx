export { SleepStep as default } from '@/features/onboarding/SleepStep';

export { TemplateStep as default } from '@/features/onboarding/TemplateStep';

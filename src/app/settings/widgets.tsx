export { WidgetHelpScreen as default } from '@/features/settings/WidgetHelpScreen';

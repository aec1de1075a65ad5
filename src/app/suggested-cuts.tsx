export { SuggestedCutsScreen as default } from '@/features/what-if/SuggestedCutsScreen';

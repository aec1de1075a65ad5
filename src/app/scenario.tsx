export { ScenarioSheet as default } from '@/features/what-if/ScenarioSheet';

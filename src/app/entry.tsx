export { EntrySheet as default } from '@/features/log/EntrySheet';

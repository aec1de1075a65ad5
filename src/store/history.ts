// Screens read the history by date range. Only `persistence` knows how it is sharded.
export { selectHistory } from '@/persistence/shards';

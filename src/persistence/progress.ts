/** Receives a fraction from 0 to 1. The operation continues when the promise resolves. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Returns a reporter whose range from 0 to 1 is the part of the whole from `start` to `end`. */
export function scaleProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** Maps `items` synchronously in batches of `batchSize`, and reports progress after each batch. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  mapItem: (item: Item, index: number) => Result,
  reportProgress: ReportProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  while (results.length < items.length) {
    const offset = results.length;
    const batch = items.slice(offset, offset + batchSize);
    results.push(...batch.map((item, index) => mapItem(item, offset + index)));
    await reportProgress(results.length / items.length);
  }
  return results;
}

import { useState } from 'react';

import { findById } from '@/domain/records';

/**
 * Returns the record with `id`. After its deletion it returns the record as it was at opening, so
 * that a closing sheet keeps its content. It returns `undefined` if the record never existed.
 */
export function useOpenedRecord<T extends { id: string }>(
  records: readonly T[],
  id: string | undefined,
): T | undefined {
  const record = findById(records, id);
  const [openedRecord] = useState(record);
  return record ?? openedRecord;
}

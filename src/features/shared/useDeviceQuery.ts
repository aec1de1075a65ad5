import { useEffect, useEffectEvent, useState } from 'react';

export type QueryResult<T> =
  { status: 'loading' } | { status: 'error' } | { status: 'success'; value: T };

/** Calls `read` on mount and when `queryKey` changes. A retry keeps the result until the next one. */
export function useDeviceQuery<T>(
  read: () => Promise<T>,
  queryKey = '',
): [QueryResult<T>, retry: () => void] {
  const [keyedResult, setKeyedResult] = useState<{
    queryKey: string;
    result: QueryResult<T>;
  } | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const readLatest = useEffectEvent(read);

  useEffect(() => {
    let isCurrent = true;
    const publishResult = (result: QueryResult<T>) =>
      isCurrent && setKeyedResult({ queryKey, result });
    readLatest().then(
      (value) => publishResult({ status: 'success', value }),
      () => publishResult({ status: 'error' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [queryKey, attemptCount]);

  const result: QueryResult<T> =
    keyedResult?.queryKey === queryKey ? keyedResult.result : { status: 'loading' };
  return [result, () => setAttemptCount((count) => count + 1)];
}

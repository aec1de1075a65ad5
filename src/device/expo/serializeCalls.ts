import type { LiveActivity } from '../liveActivity';

/** Runs the calls of `liveActivity` in order, so that `end` cannot overtake a pending `show`. */
export function serializeCalls(liveActivity: LiveActivity): LiveActivity {
  let lastCall = Promise.resolve();

  function enqueueCall(call: () => Promise<void>): Promise<void> {
    lastCall = lastCall.then(call, call);
    return lastCall;
  }

  return {
    show: (content) => enqueueCall(() => liveActivity.show(content)),
    end: () => enqueueCall(() => liveActivity.end()),
  };
}

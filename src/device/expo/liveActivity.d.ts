// Metro resolves `liveActivity.ios.ts` or `liveActivity.android.ts`; both have this signature.
export { createExpoLiveActivity } from './liveActivity.ios';

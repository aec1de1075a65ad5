// Metro resolves `widgets.ios.ts` or `widgets.android.ts`; both have this signature.
export { createExpoWidgets } from './widgets.ios';

import { installRenderRecorder } from './acceptance/harness/renders';

// Hermes has no `Intl.PluralRules`, so every test depends on the polyfill as the phone does.
Reflect.deleteProperty(Intl, 'PluralRules');

installRenderRecorder();

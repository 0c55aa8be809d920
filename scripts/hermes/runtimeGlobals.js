// Hermes 0.12 is older than the app's engine and runs without React Native and Expo. This module
// adds only what those three provide in the app, so any other missing global still fails a check.
import 'core-js/stable/array/at';
import 'core-js/stable/string/at';
import 'core-js/stable/promise/all-settled';
import 'core-js/stable/symbol/async-iterator';
import 'core-js/stable/atob';
import 'core-js/stable/btoa';
import 'core-js/stable/dom-exception';
import 'core-js/stable/queue-microtask';
import 'core-js/stable/structured-clone';
import 'core-js/stable/url';
import 'abort-controller/polyfill';
import 'expo/virtual/streams';
import 'fast-text-encoding';

import { TextDecoder } from 'expo/src/winter/TextDecoder';

const ignoreMessage = () => {};

Object.assign(globalThis, {
  TextDecoder,
  console: {
    assert: ignoreMessage,
    log: ignoreMessage,
    info: ignoreMessage,
    warn: ignoreMessage,
    error: ignoreMessage,
  },
  navigator: { product: 'ReactNative' },
  performance: { now: () => Date.now() },
  process: { env: {} },
});

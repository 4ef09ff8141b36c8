// The globals that React Native and Expo add to Hermes, as far as `lib/` and its libraries use them.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

Object.assign(globalThis, {
  global: globalThis,
  self: globalThis,
  window: globalThis,
  navigator: { product: 'ReactNative' },
  performance: { now: Date.now },
  setImmediate: (callback, ...parameters) => Promise.resolve().then(() => callback(...parameters)),
  TextDecoder,
});

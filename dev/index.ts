import '@expo/metro-runtime';
import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

// Skia's web build reads the CanvasKit global when it is first imported.
void LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri })
  .then(() => import('./startApp'))
  .then(({ startApp }) => startApp());

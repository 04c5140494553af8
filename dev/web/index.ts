import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia binds to CanvasKit when it is imported, so the app has to come second.
void LoadSkiaWeb({ locateFile: () => canvasKit }).then(() => import('./main'));

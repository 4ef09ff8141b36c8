import { TextDecoder } from 'node:util';

import type { Graphics } from '@/lib/figure/graphics';

let graphicsPromise: Promise<Graphics> | undefined;

async function instantiateSynchronously(bytes: BufferSource, imports?: WebAssembly.Imports) {
  const module = new WebAssembly.Module(bytes);
  return { module, instance: new WebAssembly.Instance(module, imports) };
}

async function initializeGraphics() {
  const { loadNodeGraphics } = await import('@/dev/node/nodeGraphics');
  // Background compilation takes real time, which a wait under fake timers does not allow for.
  const instantiateSpy = jest
    .spyOn(WebAssembly, 'instantiate')
    .mockImplementation(instantiateSynchronously);
  // CanvasKit creates a UTF-16 decoder as it starts, which jest-expo's `TextDecoder` refuses.
  const installedDecoder = globalThis.TextDecoder;
  Object.assign(globalThis, { TextDecoder });
  try {
    return await loadNodeGraphics();
  } finally {
    Object.assign(globalThis, { TextDecoder: installedDecoder });
    instantiateSpy.mockRestore();
  }
}

/** Real Skia under Jest. It loads on first use, because most tests draw nothing. */
export function loadTestGraphics() {
  graphicsPromise ??= initializeGraphics();
  return graphicsPromise;
}

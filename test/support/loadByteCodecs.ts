// With Node's Buffer in scope, @exodus/bytes takes Expo's UTF-8-only TextDecoder for a complete
// one. A phone has no Buffer, so the library is loaded here as it is there.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;

export {};

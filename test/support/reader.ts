import { createFakeServices } from '@/test/fakes/services';

import { pressControl, renderApp } from './renderApp';

type FakeServices = ReturnType<typeof createFakeServices>;

/** Adds a file outside app storage, with the generic MIME type that chat apps give. */
export function addExternalFile(
  services: FakeServices,
  name: string,
  content: Uint8Array | string,
) {
  const bytes = new Uint8Array(Buffer.from(content));
  const uri = `file:///downloads/${name}`;
  services.fileStore.filesByUri.set(uri, bytes);
  return { uri, name, mimeType: 'application/octet-stream', sizeBytes: bytes.length };
}

/** Picks a file on the reader's list screen. */
export async function pickReaderFile(
  services: FakeServices,
  name: string,
  content: Uint8Array | string,
) {
  services.pickFile.mockResolvedValueOnce(addExternalFile(services, name, content));
  await pressControl('Open a file');
}

export async function renderReader(
  name: string,
  content: Uint8Array | string,
  services = createFakeServices(),
) {
  const app = await renderApp({ path: '/files', services });
  await pickReaderFile(services, name, content);
  return app;
}

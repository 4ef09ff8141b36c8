import { createRequire } from 'node:module';

import { launchDevice } from '@/test/support/device';

const NodeReadableStream = globalThis.ReadableStream;

/** Hermes has neither streams nor AbortController, so a phone runs these implementations. */
beforeAll(() => {
  for (const name of ['ReadableStream', 'WritableStream', 'ByteLengthQueuingStrategy']) {
    delete globalThis[name];
  }
  jest.requireActual('expo/virtual/streams');
  const requireFromReactNative = createRequire(require.resolve('react-native/package.json'));
  const { AbortController, AbortSignal } = requireFromReactNative('abort-controller');
  Object.assign(globalThis, { AbortController, AbortSignal });
  expect(ReadableStream).not.toBe(NodeReadableStream);
});

async function launchDeviceWithVideo() {
  const device = await launchDevice();
  const bytes = Buffer.alloc(12_000_001, 'lesson video ');
  await device.workspace.fileStore.writeBytes('resources/lesson.mp4', bytes);
  return device;
}

test('restores a backup that is larger than every stream buffer', async () => {
  const source = await launchDeviceWithVideo();
  const target = await launchDevice();

  await target.restoreBackup(await source.saveBackup());

  expect(await target.dumpWorkspace()).toEqual(await source.dumpWorkspace());
});

test('refuses a truncated backup', async () => {
  const device = await launchDeviceWithVideo();
  const file = { ...(await device.saveBackup()), sizeBytes: 6_000_000 };

  await expect(device.restoreBackup(file)).rejects.toMatchObject({ code: 'truncated' });
});

test('fails a backup when a file cannot be read', async () => {
  const device = await launchDeviceWithVideo();
  jest.spyOn(device.storage, 'readFileRange').mockRejectedValue(new Error('EIO'));

  await expect(device.saveBackup()).rejects.toThrow('EIO');
});

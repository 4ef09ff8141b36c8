import { screen } from '@testing-library/react-native';

import { PicturePicker } from '@/components/domain/picture/PicturePicker';
import { addSourceImage } from '@/test/fakes/pictureServices';
import { createFakeServices } from '@/test/fakes/services';
import { decodeBitmap } from '@/test/support/bitmaps';
import { enterText, pressControl, renderInApp } from '@/test/support/renderApp';

async function renderPicker({ width = 400, height = 300, maxWidthPt = 450 } = {}) {
  const onSubmit = jest.fn();
  const { services } = await renderInApp(
    <PicturePicker maxWidthPt={maxWidthPt} onSubmit={onSubmit} onClose={jest.fn()} />,
  );
  const { fileStore } = services;
  const source = await addSourceImage(fileStore, width, height);
  services.pickGalleryImage.mockResolvedValue(source);

  async function submitPicture() {
    await pressControl('Use picture');
    const [attrs] = onSubmit.mock.lastCall;
    const uri = await fileStore.resolveUri(attrs.filePath);
    const bitmap = await decodeBitmap(await fileStore.readBytes(uri!));
    return { attrs, storedSize: [bitmap.width, bitmap.height] };
  }
  return { services, source, submitPicture };
}

test('stores a camera photo with a long edge of 2000 px', async () => {
  const { services, source, submitPicture } = await renderPicker({ width: 4000, height: 400 });
  services.takePhoto.mockResolvedValue(source);

  await pressControl('Take a photo');

  expect((await submitPicture()).storedSize).toEqual([2000, 200]);
});

test('clamps the width to the column and keeps the proportions', async () => {
  const { submitPicture } = await renderPicker({ maxWidthPt: 100 });

  await pressControl('Choose from gallery');

  expect((await submitPicture()).attrs).toMatchObject({ widthPt: 100, heightPt: 75 });
});

test('stores the trimmed part, rotated', async () => {
  const { submitPicture } = await renderPicker();
  await pressControl('Choose from gallery');
  await pressControl('Trim', 'checkbox');
  await pressControl('Right', 'radio');
  await enterText('Cut off (%)', '75');

  await pressControl('Rotate');

  expect((await submitPicture()).storedSize).toEqual([300, 100]);
});

test('offers the gallery and the settings when the camera is denied', async () => {
  const { services } = await renderPicker();
  services.takePhoto.mockResolvedValue('denied');

  await pressControl('Take a photo');
  await pressControl('Open settings');

  expect(services.openAppSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeEnabled();
});

test('explains a file that is not a picture and offers another choice', async () => {
  const { services, source } = await renderPicker();
  services.fileStore.filesByUri.set(source.uri, Uint8Array.from(Buffer.from('%PDF-1.7')));

  await pressControl('Choose from gallery');
  expect(await screen.findByText("Can't open this picture")).toBeOnTheScreen();

  await pressControl('Choose another');
  expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeOnTheScreen();
});

test('keeps the picture for another try when storage is full', async () => {
  const { services, submitPicture } = await renderPicker();
  jest.spyOn(services.fileStore, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('Choose from gallery');

  await pressControl('Use picture');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect((await submitPicture()).storedSize).toEqual([400, 300]);
});

test('does not blame the picture when full storage stops it from opening', async () => {
  const { services } = await renderPicker();
  services.transformImage.mockRejectedValueOnce(new Error('ENOSPC'));

  await pressControl('Choose from gallery');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test('offers the photo that was taken while the system ended the app', async () => {
  const services = createFakeServices();
  services.readPendingImage.mockResolvedValue(await addSourceImage(services.fileStore));

  await renderInApp(<PicturePicker maxWidthPt={450} onSubmit={jest.fn()} onClose={jest.fn()} />, {
    services,
  });
  await pressControl(/^Use your last picture/);

  expect(await screen.findByRole('button', { name: 'Use picture' })).toBeOnTheScreen();
});

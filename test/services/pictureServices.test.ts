import * as ImagePicker from 'expo-image-picker';

import { createDevicePictureServices } from '@/services/pictureServices';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);

beforeEach(() => jest.clearAllMocks());

test('does not open the camera without its permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createDevicePictureServices().takePhoto()).toBe('denied');
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('returns the photo that the camera took', async () => {
  const photo = { uri: 'file:///cache/photo.jpg', mimeType: 'image/jpeg' };
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ ...photo, width: 8 }] });

  expect(await createDevicePictureServices().takePhoto()).toEqual(photo);
});

test('returns null when the gallery is cancelled', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createDevicePictureServices().pickGalleryImage()).toBeNull();
});

test('returns the photo that was taken while Android ended the app', async () => {
  const photo = { uri: 'file:///cache/photo.jpg', mimeType: 'image/jpeg' };
  picker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [photo] });

  expect(await createDevicePictureServices().readPendingImage()).toEqual(photo);
});

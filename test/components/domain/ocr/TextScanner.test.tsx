import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { TextScanner } from '@/components/domain/ocr/TextScanner';
import { addSourceImage } from '@/test/fakes/pictureServices';
import { createFakeServices } from '@/test/fakes/services';
import { RECOGNIZED_TEXT } from '@/test/fakes/toolServices';
import { enterText, pressControl, renderInApp } from '@/test/support/renderApp';
import { scanPage } from '@/test/support/scanner';

async function renderScanner(services = createFakeServices()) {
  const callbacks = { onSubmit: jest.fn(), onClose: jest.fn() };
  await renderInApp(<TextScanner {...callbacks} />, { services });
  return { services, ...callbacks };
}

function renderWithCameraDenied() {
  const services = createFakeServices();
  services.camera.requestPermission.mockResolvedValue(false);
  return renderScanner(services);
}

test('inserts the text as the teacher corrected it', async () => {
  const { onSubmit } = await renderScanner();
  await scanPage();

  await enterText('Recognised text', 'State Hooke’s law.');
  await pressControl('Insert');

  expect(onSubmit).toHaveBeenCalledWith('State Hooke’s law.');
});

test('shows a wrapped sentence as one line', async () => {
  const { services } = await renderScanner();
  const lines = ['State and explain the two laws of', 'reflection.'];
  services.textRecognizer.recognize.mockResolvedValueOnce(lines.join('\n'));

  await scanPage();

  expect(await screen.findByLabelText('Recognised text')).toHaveProp('value', lines.join(' '));
});

test('inserts nothing on Discard', async () => {
  const { onSubmit, onClose } = await renderScanner();
  await scanPage();

  await pressControl('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onSubmit).not.toHaveBeenCalled();
});

test('asks before it discards corrections', async () => {
  const { onClose } = await renderScanner();
  await scanPage();
  await enterText('Recognised text', 'State Hooke’s law.');

  await pressControl('Close');

  expect(screen.getByText('Discard this text?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('reads the cropped image in the chosen script', async () => {
  const { services } = await renderScanner();

  await pressControl(/हिन्दी/, 'radio');
  await scanPage();

  expect(services.textRecognizer.recognize).toHaveBeenCalledWith(
    expect.stringContaining('transformed'),
    'devanagari',
  );
});

test('offers Retake when no text is recognised', async () => {
  const { services } = await renderScanner();
  services.textRecognizer.recognize.mockResolvedValueOnce(' \n');
  await scanPage();
  await screen.findByText('No text recognised');

  await pressControl('Retake');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('says so when the recogniser fails', async () => {
  const { services } = await renderScanner();
  services.textRecognizer.recognize.mockRejectedValueOnce(new Error('Text recognition failed'));

  await scanPage();

  expect(await screen.findByText("Couldn't read this picture")).toBeOnTheScreen();
});

test('scans a gallery image while the camera is denied', async () => {
  const { services } = await renderWithCameraDenied();
  services.pickGalleryImage.mockResolvedValue(await addSourceImage(services.fileStore));

  await pressControl('Choose from gallery');
  await pressControl('Read text');

  expect(await screen.findByDisplayValue(RECOGNIZED_TEXT)).toBeOnTheScreen();
});

test('starts the camera once it has been allowed in the settings', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  await renderWithCameraDenied();
  await pressControl('Open settings');

  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('starts the camera again after it has failed', async () => {
  const { services } = await renderScanner();
  await screen.findByRole('button', { name: 'Take photo' });
  fireEvent(screen.UNSAFE_getByType(services.camera.Viewfinder), 'error');

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

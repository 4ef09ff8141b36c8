import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/services';
import { countBubbleGroups } from '@/test/support/omr';
import { pickReaderFile } from '@/test/support/reader';
import { enterText, pressControl, renderApp } from '@/test/support/renderApp';

test('acceptance 10: a .doc file offers "Open in another app"', async () => {
  const { services } = await renderApp({ path: '/tools' });
  await pressControl(/File reader/);

  await pickReaderFile(services, 'Circular.doc', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await pressControl('Open in another app');

  expect(services.openInExternalApp).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Circular.doc', mimeType: 'application/msword' }),
  );
});

test('acceptance 11: with the camera denied, Scan text offers the gallery and the settings', async () => {
  const services = createFakeServices();
  services.camera.requestPermission.mockResolvedValue(false);
  await renderApp({ path: '/tools', services });

  await pressControl(/Scan text/);
  await pressControl('Choose from gallery');
  await pressControl('Open settings');

  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  expect(services.pickGalleryImage).toHaveBeenCalledTimes(1);
  expect(services.openAppSettings).toHaveBeenCalledTimes(1);
});

test('acceptance 12: the OMR PDF has 50 rows of 4 bubbles and an ID grid of 6 × 10', async () => {
  const { services } = await renderApp({ path: '/tools' });
  await pressControl(/OMR sheets/);
  await pressControl('New sheet');

  await enterText('Questions', '50');
  await enterText('Options per question', '4');
  await enterText('ID digits', '6');
  await pressControl('Share');

  const [{ html }] = services.createPdf.mock.calls[0];
  expect(countBubbleGroups(html, 'omr-options')).toEqual({ groupCount: 50, bubblesPerGroup: 4 });
  expect(countBubbleGroups(html, 'omr-digits')).toEqual({ groupCount: 6, bubblesPerGroup: 10 });
  expect(services.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Answer sheet.pdf' }),
  );
});

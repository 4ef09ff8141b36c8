import { act, screen } from '@testing-library/react-native';

import { AdBanner } from '@/components/domain/ads/AdBanner';
import { createFakeServices } from '@/test/fakes/services';
import { renderInApp } from '@/test/support/renderApp';

function renderOnline(services = createFakeServices()) {
  services.setOnline(true);
  return renderInApp(<AdBanner />, { services });
}

test('shows a loaded ad while online', async () => {
  await renderOnline();

  expect(await screen.findByLabelText('Advertisement')).toHaveTextContent('Test advertisement');
});

test('requests nothing while offline', async () => {
  const { services } = await renderInApp(<AdBanner />);

  expect(services.loadBannerAd).not.toHaveBeenCalled();
});

test('gives up its space when the connection drops', async () => {
  const { services } = await renderOnline();
  await screen.findByLabelText('Advertisement');

  act(() => services.setOnline(false));

  expect(screen.queryByLabelText('Advertisement')).toBeNull();
});

test.each([
  ['fails', () => Promise.reject(new Error('No fill'))],
  ['is slow', () => new Promise(() => undefined)],
  ['gives no ad', () => Promise.resolve(null)],
])('takes no space when the request %s', async (_outcome, loadBannerAd) => {
  const services = createFakeServices();
  services.loadBannerAd.mockImplementation(loadBannerAd);

  await renderOnline(services);

  expect(services.loadBannerAd).toHaveBeenCalledTimes(1);
  expect(screen.queryByLabelText('Advertisement')).toBeNull();
});

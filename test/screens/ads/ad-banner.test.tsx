import { renderApp } from '@test/support/render-app';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

const BANNER = {
  id: 'banner-1',
  imageUrl: 'https://api.example.com/ads/banner-1/image',
  altText: 'Fresh bread daily',
  linkUrl: 'https://example.com/bakery',
};
const PREMIUM_HEADLINE = 'Circles that follow you';

const renderWithBanner = (banner = BANNER) =>
  renderApp({
    prepare: ({ subscription }) => (subscription.server.banners = [banner]),
  });

it("opens the link of an operator's banner, which is marked as an ad", async () => {
  await renderWithBanner();
  const link = screen.getByRole('link', { name: BANNER.altText });

  fireEvent.press(link);

  expect(link).toHaveTextContent('Ad');
  expect(Linking.openURL).toHaveBeenCalledWith(BANNER.linkUrl);
});

it('shows the Premium banner in place of a broken image', async () => {
  await renderWithBanner();

  fireEvent(
    screen.getByTestId('sponsor-image', { includeHiddenElements: true }),
    'error'
  );

  expect(screen.getByText(PREMIUM_HEADLINE)).toBeVisible();
});

it('shows the Premium banner in place of a link that is not https', async () => {
  await renderWithBanner({ ...BANNER, linkUrl: 'http://example.com' });

  expect(screen.getByText(PREMIUM_HEADLINE)).toBeVisible();
});

it('shows the Premium banner when the server is unreachable', async () => {
  await renderApp({
    prepare: ({ subscription }) =>
      subscription.server.faults.set('/ads', 'unreachable'),
  });

  expect(screen.getByText(PREMIUM_HEADLINE)).toBeVisible();
});

it("requests no ads at a subscriber's launch", async () => {
  const { subscription, restart } = await renderApp({ entitlement: 'active' });
  subscription.server.requests.length = 0;

  await restart();

  expect(subscription.server.requests.map(({ path }) => path)).toEqual([
    '/entitlement/refresh',
  ]);
  expect(screen.queryByLabelText('Advertisement')).toBeNull();
});

import { buildCircle, buildMarker, LONDON } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import { runAction } from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

const buildCrowd = (count: number, spacing: number) =>
  Array.from({ length: count }, (_, index) =>
    buildMarker({ lng: LONDON.lng + index * spacing })
  );

test('a tap on a cluster zooms in', async () => {
  const { map } = await renderApp({ items: buildCrowd(400, 1e-5) });

  await runAction(() => map.props.onClusterPress(map.props.clusters[0]!));

  expect(map.cameraMoves.at(-1)?.zoom).toBeGreaterThan(12);
});

test('a tap on a cluster at one spot opens a list', async () => {
  const { map } = await renderApp({ items: buildCrowd(400, 0) });

  await runAction(() => map.props.onClusterPress(map.props.clusters[0]!));

  expect(screen).toHavePathname('/saved');
});

test('a tap on markers stacked on one spot opens a list', async () => {
  const app = await renderApp({ items: buildCrowd(2, 0) });

  await app.tapMarker();

  expect(screen).toHavePathname('/saved');
});

test('says how many circles are left out', async () => {
  const items = Array.from({ length: 1200 }, (_, index) =>
    buildCircle({ centerLng: LONDON.lng + index * 1e-5 })
  );

  await renderApp({ items });

  expect(screen.getByText('Zoom in to see 200 more circles')).toBeOnTheScreen();
});

test('an edit leaves the overlays of other circles untouched', async () => {
  const app = await renderApp({ items: [buildCircle()] });
  const [overlay] = app.map.props.circles;

  await app.longPressMap();

  expect(app.map.props.circles[0]).toBe(overlay);
});

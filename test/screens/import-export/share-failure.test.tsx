import type { FakeFileAccess } from '@test/support/fake-file-access';
import { buildCircle, buildMarker } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import { pressButton } from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

jest.mock('@/features/import-export/domain/file-limits', () => ({
  ...jest.requireActual('@/features/import-export/domain/file-limits'),
  MAX_FILE_ITEM_COUNT: 1,
}));

const SHARE_ERROR = "Couldn't open sharing. Try again.";
const circle = buildCircle();

function failFirstShare({ fileAccess }: { fileAccess: FakeFileAccess }) {
  const { createExportFile } = fileAccess;
  fileAccess.createExportFile = (name, mimeType) => {
    const file = createExportFile(name, mimeType);
    const share = jest.fn(file.share);
    share.mockRejectedValueOnce(new Error('Sharing is unavailable'));
    return { ...file, share };
  };
}

it('reports a failed share and offers the formats again', async () => {
  await renderApp({ url: '/saved', items: [circle], prepare: failFirstShare });
  await pressButton('Export');

  await pressButton('KML');

  expect(screen.getByText(SHARE_ERROR)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'KML' })).toBeOnTheScreen();
});

it('keeps the files of a split export for another attempt', async () => {
  const app = await renderApp({
    url: '/saved',
    items: [circle, buildMarker()],
    prepare: failFirstShare,
  });
  await pressButton('Export');
  await pressButton('KML');
  await pressButton(/^Share file 2/);
  expect(screen.getByText(SHARE_ERROR)).toBeOnTheScreen();

  await pressButton(/^Share file 2/);

  expect(app.fileAccess.sharedFiles).toHaveLength(1);
  expect(screen.queryByText(SHARE_ERROR)).toBeNull();
});

it('reports a failed share of the markers inside a circle', async () => {
  await renderApp({
    url: `/circle/${circle.id}`,
    items: [circle, buildMarker()],
    prepare: failFirstShare,
  });

  await pressButton(/^Export/);

  expect(screen.getByText(SHARE_ERROR)).toBeOnTheScreen();
});

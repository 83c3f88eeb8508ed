import type { AppDriver } from '@test/browser/support/app-driver';
import { expect } from '@test/browser/support/fixtures';

import { defineScreenState } from './define-screen-state';

const LONG_LABEL = 'Weekend and holiday delivery zone, north';

async function openCircleSheet(app: AppDriver): Promise<void> {
  await app.open({ seed: 'sample' });
  await app.tapMap({ lat: 37.79, lng: -122.245 });
  await expect(app.getButton('Edit')).toBeVisible();
}

async function openMarkerSheet(app: AppDriver): Promise<void> {
  await app.open({ seed: 'sample' });
  await app.pressButton('Marker, Purple');
  await expect(app.getButton('Add circle here')).toBeVisible();
}

defineScreenState('circle-sheet', ({ app }) => openCircleSheet(app), {
  isMain: true,
});

const CIRCLES = {
  'no-label': { radius: '2' },
  'long-label': {
    radius: '2.5',
    unit: 'mi',
    label: LONG_LABEL,
    color: 'Black',
  },
  largest: { radius: '26400000', unit: 'ft', color: 'Teal' },
  smallest: { radius: '0.001', unit: 'km', color: 'Yellow' },
};

for (const [name, fields] of Object.entries(CIRCLES)) {
  defineScreenState(
    `circle-sheet-${name}`,
    async ({ app }) => {
      await app.open();
      await app.addCircle(fields);
      await app.tapMap();
      await expect(app.getButton('Edit')).toBeVisible();
    },
    { isMain: name === 'largest' || name === 'long-label' }
  );
}

defineScreenState('circle-sheet-copied', async ({ app }) => {
  await openCircleSheet(app);
  await app.pressButton('Copy coordinates');
});

defineScreenState(
  'circle-sheet-delete',
  async ({ app }) => {
    await openCircleSheet(app);
    await app.pressButton('Delete');
  },
  { isMain: true }
);

async function addRing(app: AppDriver): Promise<void> {
  await openCircleSheet(app);
  await app.expandSheet();
  await app.pressButton('Add ring');
  await app.fillCircleEditor({ radius: '20', color: 'Orange' });
  await app.pressButton('Save');
}

defineScreenState('circle-sheet-rings', async ({ app }) => {
  await addRing(app);
  await app.expandSheet();
});

defineScreenState('circle-sheet-ring-moved', async ({ app, map }) => {
  await addRing(app);
  await map.pan({ x: 30, y: 20 });
  await app.pressButton('Move here');
  await expect(app.getButton('Bring the other ring along')).toBeVisible();
});

defineScreenState('marker-sheet', ({ app }) => openMarkerSheet(app), {
  isMain: true,
});

defineScreenState('marker-sheet-copied', async ({ app }) => {
  await openMarkerSheet(app);
  await app.pressButton('Copy coordinates');
});

defineScreenState('marker-sheet-expanded', async ({ app }) => {
  await openMarkerSheet(app);
  await app.expandSheet();
});

async function typeMarkerLabel(app: AppDriver): Promise<void> {
  await openMarkerSheet(app);
  await app.expandSheet();
  await app.pressButton('Edit label');
  await app.getField('Label').fill(LONG_LABEL);
}

defineScreenState('marker-sheet-label-dialog', ({ app }) =>
  typeMarkerLabel(app)
);

defineScreenState('marker-sheet-long-label', async ({ app }) => {
  await typeMarkerLabel(app);
  await app.confirmDialog('Save');
  await app.pressButton('Show less');
});

defineScreenState('marker-sheet-delete', async ({ app }) => {
  await openMarkerSheet(app);
  await app.pressButton('Delete');
});

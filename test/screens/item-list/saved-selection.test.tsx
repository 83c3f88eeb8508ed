import {
  advanceTime,
  confirmDialog,
  fillField,
  pressButton,
  selectOption,
} from '@test/support/user-actions';
import { fireEvent, screen } from 'expo-router/testing-library';

import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

import {
  getRowTitles,
  ITEMS,
  openSaved,
  selectAll,
  toggleRow,
} from './saved-support';

describe('selection in Saved', () => {
  it('starts with a long press on a row', async () => {
    await openSaved();
    fireEvent(screen.getByRole('button', { name: /^Zone 9,/ }), 'longPress');
    await advanceTime();
    expect(screen.getByRole('checkbox', { name: /^Zone 9,/ })).toBeChecked();
  });

  it('selects all of the current search only', async () => {
    await openSaved();
    await fillField('Search', 'zone');
    await selectAll();
    expect(screen.getByText('2 selected')).toBeVisible();
  });

  it('keeps what an earlier search selected when deselecting all', async () => {
    await openSaved();
    await selectAll();
    await fillField('Search', 'cafe');
    await pressButton('Deselect all');
    expect(screen.getByText('3 selected')).toBeVisible();
  });

  it('disables the actions that need a circle when none is selected', async () => {
    await openSaved();
    await pressButton('Select');
    await toggleRow('Warehouse');
    expect(screen.getByRole('button', { name: 'Coverage' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Set radius' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Draw circles' })).toBeEnabled();
  });

  it('recolours the selected items only', async () => {
    const app = await openSaved();
    await pressButton('Select');
    await toggleRow('Zone 9');
    await toggleRow('Warehouse');
    await pressButton('Recolour');
    await selectOption('Blue');
    const blueItems = (await app.readItems()).filter(
      ({ color }) => color === SWATCH_COLORS.blue
    );
    expect(blueItems.map(({ label }) => label).sort()).toEqual([
      'Warehouse',
      'Zone 9',
    ]);
  });

  it('sets the radius of the selected circles', async () => {
    await openSaved();
    await selectAll();
    await pressButton('Set radius');
    await fillField('Radius', '1,5');
    await selectOption('mi');
    await confirmDialog('Set radius');
    expect(screen.getAllByText(/^1\.5 mi · /)).toHaveLength(2);
  });

  it('refuses a radius over the limit', async () => {
    const app = await openSaved();
    await selectAll();
    await pressButton('Set radius');
    await fillField('Radius', '9000');
    await confirmDialog('Set radius');
    expect(screen.getByText('The largest radius is 8,000 km.')).toBeVisible();
    expect(await app.readItems()).toEqual(expect.arrayContaining(ITEMS));
  });

  it("draws a circle with each selected marker's label and colour", async () => {
    const app = await openSaved();
    await pressButton('Select');
    await toggleRow('Warehouse');
    await pressButton('Draw circles');
    await fillField('Radius', '3');
    await confirmDialog('Draw circles');
    const items = await app.readItems();
    expect(items).toHaveLength(5);
    expect(items).toContainEqual(
      expect.objectContaining({
        label: 'Warehouse',
        centerLat: 52,
        radiusValue: '3',
        unit: 'km',
        color: SWATCH_COLORS.teal,
      })
    );
  });

  it('ends when Undo removes the selected circles', async () => {
    await openSaved();
    await selectAll();
    await pressButton('Draw circles');
    await confirmDialog('Draw circles');
    await selectAll();
    await pressButton('Undo');
    expect(screen.queryByText(/selected$/)).toBeNull();
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    const app = await openSaved();
    await selectAll();
    await pressButton('Delete');
    await confirmDialog('Cancel');
    expect(await app.readItems()).toHaveLength(4);
  });

  it('deletes after a confirmation, and Undo restores the same items', async () => {
    const app = await openSaved();
    await selectAll();
    await pressButton('Delete');
    expect(screen.getByText('Delete 2 circles and 2 markers?')).toBeVisible();
    await confirmDialog('Delete');
    expect(await app.readItems()).toEqual([]);
    await pressButton('Undo');
    expect(await app.readItems()).toEqual(expect.arrayContaining(ITEMS));
    expect(getRowTitles()).toHaveLength(4);
  });

  it('exports the selected items only', async () => {
    const app = await openSaved();
    await pressButton('Select');
    await toggleRow('Warehouse');
    await pressButton('Export');
    await pressButton(/^CSV/);
    const [{ text }] = app.fileAccess.sharedFiles;
    expect(text.match(/Warehouse|Zone|Café/g)).toEqual(['Warehouse']);
  });
});

import { buildCircle, buildMarker } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import { advanceTime, pressButton } from '@test/support/user-actions';
import { fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import type { MapItem } from '@/features/map/domain/models/map-item';
import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

const NEWER_TIMESTAMP = '2026-02-01T00:00:00.000Z';

/** The circles overlap. Only Café Luna is covered, by Zone 9. */
export const ITEMS = [
  buildCircle({ label: 'Zone 9' }),
  buildCircle({
    label: 'Zone 10',
    centerLat: 51.52,
    createdAt: NEWER_TIMESTAMP,
  }),
  buildMarker({ label: 'Café Luna' }),
  buildMarker({
    label: 'Warehouse',
    lat: 52,
    color: SWATCH_COLORS.teal,
    createdAt: NEWER_TIMESTAMP,
  }),
];

export async function openSaved(items: readonly MapItem[] = ITEMS) {
  const app = await renderApp({ items });
  await pressButton(/^Saved/);
  return app;
}

/** FlashList recycles its cells, so their order in the tree is arbitrary. */
function getTop(element: typeof screen.root | null): number {
  if (!element) return 0;
  return StyleSheet.flatten(element.props.style)?.top ?? getTop(element.parent);
}

/** A row's accessible name is its title, subtitle and colour. */
export function getRowTitles(): string[] {
  return screen
    .queryAllByLabelText(/^.+, .*\d.*, [A-Z][a-z]+$/)
    .sort((first, second) => getTop(first) - getTop(second))
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

export async function toggleRow(title: string): Promise<void> {
  fireEvent.press(
    screen.getByRole('checkbox', { name: new RegExp(`^${title},`) })
  );
  await advanceTime();
}

export async function selectAll(): Promise<void> {
  await pressButton('Select');
  await pressButton('Select all');
}

import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useCoreServices } from '@/core/context/core-context';
import { roundPosition } from '@/core/geo/lat-lng';
import { getMetersPerDp } from '@/core/geo/mercator';
import { useSettingsStore } from '@/features/settings/presentation/settings-context';

import type { CenterMode } from '../../../domain/circle-draft';
import { createCircle } from '../../../domain/models/item-factory';
import { type Circle, getItemPosition } from '../../../domain/models/map-item';
import { DEFAULT_CIRCLE_COLOR } from '../../../domain/models/swatch';
import type { Camera } from '../../../domain/models/viewport';
import {
  getNextRingRadius,
  getRoundRadius,
} from '../../../domain/round-values';
import { useMapServices } from '../../map-context';
import { usePositionParams } from '../../map-navigation';

/** The largest on-screen radius, in dp, that a new circle starts with. */
const MAX_NEW_SCREEN_RADIUS = 96;

/** What the editor was opened for. It does not change while it is open. */
export interface EditorSubject {
  readonly mode: 'new' | 'edit' | 'ring';
  readonly circle: Circle;
  /** The circle that is edited, or that gets the ring. */
  readonly sourceId?: string;
  readonly centerMode: CenterMode;
  readonly openingCamera: Camera;
}

/** Returns `undefined` when the route names a circle that does not exist. */
export function useEditorSubject(): EditorSubject | undefined {
  const { circleId, ringOfId } = useLocalSearchParams<{
    circleId?: string;
    ringOfId?: string;
  }>();
  const position = usePositionParams();
  const { generateId } = useCoreServices();
  const { itemStore, viewportStore } = useMapServices();
  const settingsStore = useSettingsStore();

  function createSubject(): EditorSubject | undefined {
    const { items } = itemStore.getState();
    const { settings } = settingsStore.getState();
    const { destination, viewport } = viewportStore.getState();
    const openingCamera =
      destination ?? viewport?.camera ?? settings.lastCamera;
    const newFields = { id: generateId(), zIndex: items.getNextZIndex() };

    const sourceId = circleId ?? ringOfId;
    if (sourceId === undefined) {
      const center = position ?? roundPosition(openingCamera);
      const maxMeters =
        MAX_NEW_SCREEN_RADIUS * getMetersPerDp(center.lat, openingCamera.zoom);
      const radius = getRoundRadius(maxMeters, settings.defaultUnit);
      const circle = createCircle({
        ...newFields,
        position: center,
        radius,
        color: DEFAULT_CIRCLE_COLOR,
      });
      return {
        mode: 'new',
        circle,
        centerMode: position ? 'coordinates' : 'map',
        openingCamera,
      };
    }

    const source = items.getItem(sourceId);
    if (source?.kind !== 'circle') return undefined;
    if (circleId !== undefined)
      return {
        mode: 'edit',
        circle: source,
        sourceId,
        centerMode: 'coordinates',
        openingCamera,
      };

    const center = getItemPosition(source);
    const rings = items.findConcentricCircles(center);
    const radius = getNextRingRadius(
      rings[0] ?? source,
      rings.at(-1) ?? source
    );
    const ring = createCircle({
      ...newFields,
      position: center,
      radius,
      color: source.color,
    });
    return {
      mode: 'ring',
      circle: { ...ring, followsLocation: source.followsLocation },
      sourceId,
      centerMode: 'coordinates',
      openingCamera,
    };
  }

  const [subject] = useState(createSubject);
  return subject;
}

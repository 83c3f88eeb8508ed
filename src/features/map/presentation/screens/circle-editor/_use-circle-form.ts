import { useMemo, useRef, useState } from 'react';

import { useCoreServices } from '@/core/context/core-context';
import type { Axis } from '@/core/geo/coordinate-text';
import { type LatLng, roundPosition } from '@/core/geo/lat-lng';
import { useLocationState } from '@/features/location/presentation/location-context';
import { openPaywall } from '@/features/subscription/presentation/open-paywall';
import { useIsPremium } from '@/features/subscription/presentation/subscription-context';

import {
  type CenterMode,
  type CircleDraft,
  createDraft,
  type DraftValidation,
  validateDraft,
} from '../../../domain/circle-draft';
import type { EditorSubject } from './_use-editor-subject';

export interface CircleForm {
  readonly draft: CircleDraft;
  readonly validation: DraftValidation;
  readonly isDirty: boolean;
  updateDraft(changes: Partial<CircleDraft>): void;
  /** Every manual change of the centre turns Follow off. */
  setCenter(center: LatLng, centerMode: CenterMode): void;
  setCenterText(axis: Axis, text: string): void;
  selectCenterMode(centerMode: CenterMode): Promise<void>;
  setFollowsLocation(followsLocation: boolean): Promise<void>;
}

export function useCircleForm(subject: EditorSubject): CircleForm {
  const { separators } = useCoreServices().locale;
  const isPremium = useIsPremium();
  const requestPosition = useLocationState((state) => state.requestPosition);
  const [initialDraft] = useState(() =>
    createDraft(subject.circle, subject.centerMode, separators)
  );
  const [draft, setDraft] = useState(initialDraft);
  // A position that arrives after a later choice of centre is discarded.
  const centerRevisionRef = useRef(0);
  const validation = useMemo(
    () => validateDraft(draft, subject.circle, separators),
    [draft, subject, separators]
  );

  function updateDraft(changes: Partial<CircleDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function setCenter(center: LatLng, centerMode: CenterMode): void {
    centerRevisionRef.current += 1;
    updateDraft({
      center,
      centerMode,
      centerTexts: {},
      followsLocation: false,
    });
  }

  function setCenterText(axis: Axis, text: string): void {
    centerRevisionRef.current += 1;
    updateDraft({
      centerTexts: { ...draft.centerTexts, [axis]: text },
      followsLocation: false,
    });
  }

  async function centerOnUser(followsLocation: boolean): Promise<void> {
    const revision = ++centerRevisionRef.current;
    const position = await requestPosition(
      followsLocation ? 'follow' : 'locate'
    );
    if (!position || revision !== centerRevisionRef.current) return;
    setCenter(position, 'location');
    updateDraft({ followsLocation });
  }

  async function selectCenterMode(centerMode: CenterMode): Promise<void> {
    if (centerMode === 'location') return centerOnUser(false);
    if (centerMode === 'map')
      return setCenter(roundPosition(subject.openingCamera), centerMode);
    centerRevisionRef.current += 1;
    updateDraft({ centerMode });
  }

  async function setFollowsLocation(followsLocation: boolean): Promise<void> {
    if (!followsLocation) return updateDraft({ followsLocation });
    if (!isPremium) return openPaywall();
    return centerOnUser(true);
  }

  return {
    draft,
    validation,
    isDirty: draft !== initialDraft,
    updateDraft,
    setCenter,
    setCenterText,
    selectCenterMode,
    setFollowsLocation,
  };
}

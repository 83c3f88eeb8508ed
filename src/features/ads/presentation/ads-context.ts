import type { ComponentType } from 'react';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { ListSponsorAds } from '../domain/sponsor-ad';

/** Fills the ad slot, and marks its content as an ad. */
export type AdBanner = ComponentType;

export interface AdsServices {
  readonly AdBanner: AdBanner;
  readonly listSponsorAds: ListSponsorAds;
}

export const [AdsContext, useAds] =
  createRequiredContext<AdsServices>('AdsContext');

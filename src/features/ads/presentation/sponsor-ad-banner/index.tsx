import { type ReactNode, useEffect, useState } from 'react';

import type { SponsorAd } from '../../domain/sponsor-ad';
import { useAds } from '../ads-context';
import { ImageAd } from './_image-ad';
import { PremiumAd } from './_premium-ad';

/** Shows one of the operator's banners at random, or else the Premium one. */
export function SponsorAdBanner(): ReactNode {
  const { listSponsorAds } = useAds();
  const [ad, setAd] = useState<SponsorAd>();

  useEffect(() => {
    void listSponsorAds().then((ads) => {
      if (ads.length > 0) setAd(ads[Math.floor(Math.random() * ads.length)]);
    });
  }, [listSponsorAds]);

  if (!ad) return <PremiumAd />;
  return <ImageAd ad={ad} onImageError={() => setAd(undefined)} />;
}

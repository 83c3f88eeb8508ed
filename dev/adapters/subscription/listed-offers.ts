import { ok } from 'neverthrow';

import type { StoreClient } from '@/features/subscription/domain/store-client';

/** The fake stores charge the server's listed prices, such as `$19.99`. */
export const getListedOffers: StoreClient['getOffers'] = async (listings) =>
  ok(
    listings.map((listing) => ({
      ...listing,
      amount: Number(listing.displayPrice.replace(/[^\d.]/g, '')),
    }))
  );

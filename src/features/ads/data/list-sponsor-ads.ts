import { z } from 'zod';

import type { ApiClient } from '@/core/http/api-client';

import type { SponsorAd } from '../domain/sponsor-ad';

const adListSchema = z.object({
  banners: z.array(
    z.object({
      id: z.string(),
      imageUrl: z.string(),
      altText: z.string(),
      linkUrl: z.string(),
    })
  ),
});

/** The request has no body, parameter or cookie. */
export async function listSponsorAds(client: ApiClient): Promise<SponsorAd[]> {
  const result = await client.send({
    method: 'get',
    path: '/ads',
    responseSchema: adListSchema,
  });
  return result
    .map(({ banners }) => banners)
    .unwrapOr([])
    .filter(({ linkUrl }) => /^https:\/\//i.test(linkUrl));
}

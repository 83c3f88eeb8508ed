export interface SponsorAd {
  readonly imageUrl: string;
  readonly altText: string;
  /** An https URL. */
  readonly linkUrl: string;
}

/** Resolves with no ads when the server is unreachable. */
export type ListSponsorAds = () => Promise<readonly SponsorAd[]>;

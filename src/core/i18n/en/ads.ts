export const adsText = {} as const;

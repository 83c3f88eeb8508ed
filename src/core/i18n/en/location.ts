export const locationText = {} as const;

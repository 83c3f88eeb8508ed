export const coordinatesText = {} as const;

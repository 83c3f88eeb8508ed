export const itemListText = {} as const;

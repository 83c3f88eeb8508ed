export const subscriptionText = {} as const;

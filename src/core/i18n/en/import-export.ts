export const importExportText = {} as const;

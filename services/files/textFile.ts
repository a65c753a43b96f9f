export const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
} as const;

export type TextFile = { baseName: string; extension: keyof typeof FILE_TYPES; text: string };

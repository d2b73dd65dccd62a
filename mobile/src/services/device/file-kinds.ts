/** By extension: the media type, and Apple's identifier for it. */
export const FILE_KINDS = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
} as const;

export type FileKind = keyof typeof FILE_KINDS;
export type FileContent = string | Uint8Array<ArrayBuffer>;

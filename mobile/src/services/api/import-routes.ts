import type { ImportChoices, ImportPreview, PastImport } from '@family-ledger/core';
import type { Send } from './http';

/** A large file takes minutes to send over a slow connection, and to apply on a small server. */
const timeout = 10 * 60_000;

export interface PickedFile {
  name: string;
  bytes: ArrayBuffer;
}

export const importRoutes = (send: Send) => ({
  pastImports: async () => (await send<{ imports: PastImport[] }>({ url: '/imports' })).imports,
  uploadImport: ({ name, bytes }: PickedFile, trip_id?: string) =>
    send<ImportPreview>({
      method: 'post',
      url: '/imports',
      params: { name, trip_id },
      headers: { 'Content-Type': 'application/octet-stream' },
      data: bytes,
      timeout,
    }),
  previewImport: (id: string, data: ImportChoices) =>
    send<ImportPreview>({ method: 'post', url: `/imports/${id}/preview`, data, timeout }),
  applyImport: (id: string, data: ImportChoices) =>
    send<PastImport>({ method: 'post', url: `/imports/${id}/apply`, data, timeout }),
  dropUpload: (id: string) => send({ method: 'delete', url: `/imports/${id}/file` }),
  undoImport: (id: string, edited?: 'discard') =>
    send({ method: 'delete', url: `/imports/${id}`, params: { edited }, timeout }),
});

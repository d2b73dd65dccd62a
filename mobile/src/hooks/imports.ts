import type { ImportChoices, ImportPreview, PastImport } from '@family-ledger/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { pickFile } from '@/services/device/pick-file';
import { useLedger } from './ledger';

const usePastImportsKey = () => ['imports', useLedger().owner.householdId];

export function usePastImports() {
  const { api } = useLedger();
  return useQuery({ queryKey: usePastImportsKey(), queryFn: api.pastImports, staleTime: 0, gcTime: 0, retry: false });
}

/** Ends when the list of past imports, and the phone's ledger, show what the request changed. */
function useLedgerChange<Input, Result>(request: (input: Input) => Promise<Result>) {
  const { loop } = useLedger();
  const client = useQueryClient();
  const queryKey = usePastImportsKey();
  return useMutation({
    async mutationFn(input: Input) {
      // The backend must know what was typed here before it looks for duplicates or for edits.
      await loop.syncNow();
      const result = await request(input);
      await Promise.all([loop.syncNow(), client.invalidateQueries({ queryKey })]);
      return result;
    },
  });
}

/** Gives the preview of the file that the member picks, or null when they pick none. */
export function useUpload(tripId?: string) {
  const { api, loop } = useLedger();
  const [reading, setReading] = useState(false);
  async function upload(): Promise<ImportPreview | null> {
    const file = await pickFile();
    if (!file) return null;
    setReading(true);
    try {
      await loop.syncNow();
      return await api.uploadImport(file, tripId);
    } finally {
      setReading(false);
    }
  }
  return { upload, reading };
}

/** An uploaded file's preview, which follows the member's choices. The file is deleted when this is unmounted. */
export function useImportDraft(first: ImportPreview, tripId?: string) {
  const { api } = useLedger();
  const { id } = first;
  const [shown, setShown] = useState<{ preview: ImportPreview; choices: ImportChoices }>({
    preview: first,
    choices: { trip_id: tripId },
  });
  const asked = useRef(shown.choices);
  const previewing = useMutation({
    async mutationFn(change: (choices: ImportChoices) => ImportChoices) {
      const choices = change(asked.current);
      asked.current = choices;
      try {
        const preview = await api.previewImport(id, choices);
        if (asked.current === choices) setShown({ preview, choices });
      } catch (error) {
        if (asked.current === choices) asked.current = shown.choices;
        throw error;
      }
    },
  });
  const applying = useLedgerChange<void, PastImport>(() => api.applyImport(id, shown.choices));

  // Leaving while it is being applied must not take the file away. One that stays expires within the hour.
  const applied = useRef(false);
  useEffect(
    () => () => {
      if (!applied.current) api.dropUpload(id).catch(() => undefined);
    },
    [api, id],
  );

  return {
    preview: shown.preview,
    choose: previewing.mutateAsync,
    previewing: previewing.isPending,
    applying: applying.isPending,
    apply() {
      applied.current = true;
      return applying.mutateAsync();
    },
  };
}

export function useUndoImport() {
  const { api } = useLedger();
  return useLedgerChange(({ id, edited }: { id: string; edited?: 'discard' }) => api.undoImport(id, edited));
}

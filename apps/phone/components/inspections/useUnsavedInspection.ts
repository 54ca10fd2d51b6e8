import { useState } from 'react';
import { useUnsaved } from '@/hooks/useUnsaved';
import { useWaitingPhotos } from '@/hooks/useWaitingPhotos';
import type { Correction } from './InspectionEditor';

/** The inspection under "Not saved", as it was when the form opened. It is `ready` once its photos are found. */
export function useUnsavedInspection(unsavedId: string | undefined): {
  ready: boolean;
  correction?: Correction;
} {
  const write = useUnsaved(unsavedId);
  const unsaved = write?.action === 'create' && write.kind === 'inspections' ? write : undefined;
  const waiting = useWaitingPhotos(unsaved?.recordId);
  const [correction, setCorrection] = useState<Correction>();

  if (unsaved && !correction && waiting.every(({ uri }) => uri !== undefined)) {
    setCorrection({
      unsavedId: unsaved.id,
      inspection: unsaved.body,
      photos: waiting.flatMap(({ damageIndex, uri }) => (uri ? { damageIndex, uri } : [])),
      reason: unsaved.refusal.message,
    });
  }
  return { ready: !unsaved || Boolean(correction), correction };
}

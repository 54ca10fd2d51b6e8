import { useMemo, useState } from 'react';
import type { Saved } from '@/stores/queue/saving';
import type { NewBodies, Patches } from '@/stores/queue/write';
import type { Records } from '@/stores/records';
import { useRecord } from './useRecord';
import { useUnsaved } from './useUnsaved';
import { useWrites } from './useWrites';

type FormKind = Exclude<keyof Patches, 'inspections'>;
type Values<K extends FormKind> = Patches[K] & { id?: string };

/** What a form starts from and how it saves: a new record, an edit, or the correction of an unsaved write. */
export function useDraft<K extends FormKind>(
  kind: K,
  { id, unsavedId }: { id?: string; unsavedId?: string } = {},
) {
  const writes = useWrites();
  const unsaved = useUnsaved(unsavedId);
  const recordId = unsaved?.action === 'create' ? undefined : (unsaved?.recordId ?? id);
  const { record, queued, ...state } = useRecord(kind, recordId);

  // Held still: compared with the live record, a colleague's change would look like ours to undo.
  const [original, setOriginal] = useState(record);
  if (record && !original) setOriginal(record);

  const initial = useMemo(
    () => ({ ...original, ...unsaved?.body }) as Partial<Records[K]>,
    [original, unsaved],
  );

  function save(values: Values<K>): Promise<Saved> {
    if (original) return writes.update(kind, original, values, { unsavedId });
    return writes.create(kind as keyof NewBodies, values as NewBodies[keyof NewBodies], { unsavedId });
  }

  return {
    ...state,
    ready: !recordId || Boolean(original),
    isNew: !recordId,
    initial,
    original,
    refusal: unsaved?.refusal ?? null,
    save,
  };
}
export type Draft<K extends FormKind> = ReturnType<typeof useDraft<K>>;

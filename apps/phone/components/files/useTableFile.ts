import {
  TABLE_LIMITS,
  tableLayoutSchema,
  tableQuestionSchema,
  type TableLayout,
  type TableQuestion,
} from '@fleet/domain';
import { useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { asApiError } from '@/services/api-error';
import { pickDocument, type PickedDocument } from '@/services/documents';

type Fields = Record<string, unknown>;

export type FileStep<Answer> =
  | { name: 'empty' }
  | { name: 'mapping'; layout: TableLayout; message?: string }
  | { name: 'question'; question: TableQuestion; message: string }
  | { name: 'refused'; message: string; canRetry: boolean }
  | { name: 'preview' | 'done'; answer: Answer };

const MOST_MEGABYTES = TABLE_LIMITS.bytes / 1024 / 1024;
const TOO_LARGE = `This file is over ${MOST_MEGABYTES} MB. Split it, and import each part.`;

function stepAfter(failure: unknown): FileStep<never> {
  const { code, details, message, isRefusal } = asApiError(failure);
  const layout = code === 'needs_mapping' && tableLayoutSchema.safeParse(details).data;
  if (layout) return { name: 'mapping', layout, message };
  const question = code === 'ambiguous' && tableQuestionSchema.safeParse(details).data;
  if (question) return { name: 'question', question, message };
  return { name: 'refused', message, canRetry: !isRefusal };
}

/** Takes a spreadsheet from picking, through the server's questions and a preview, to its import at `path`. */
export function useTableFile<Answer>(path: string) {
  const { upload } = useOnline();
  const [document, setDocument] = useState<PickedDocument | null>(null);
  const [fields, setFields] = useState<Fields>({});
  const [step, setStep] = useState<FileStep<Answer>>({ name: 'empty' });
  const [busy, setBusy] = useState(false);

  async function send(file: PickedDocument | null, answers: Fields, dryRun: boolean) {
    if (!file) return;
    setFields(answers);
    setBusy(true);
    try {
      const what = 'Importing a file';
      const answer = await upload<Answer>(path, file, { fields: { ...answers, dryRun }, what });
      setStep({ name: dryRun ? 'preview' : 'done', answer });
    } catch (error) {
      setStep(stepAfter(error));
    }
    setBusy(false);
  }

  async function pick() {
    const picked = await pickDocument();
    if (!picked) return;
    setDocument(picked);
    if ((picked.size ?? 0) > TABLE_LIMITS.bytes)
      return setStep({ name: 'refused', message: TOO_LARGE, canRetry: false });
    setStep({ name: 'empty' });
    await send(picked, {}, true);
  }

  return {
    document,
    step,
    busy,
    /** The answers given so far for this file. */
    fields,
    pick,
    /** Previews the file again, with these multipart fields added. */
    answer: (more: Fields = {}) => send(document, { ...fields, ...more }, true),
    changeColumns: (layout: TableLayout) => setStep({ name: 'mapping', layout }),
    /** Imports what was previewed. */
    commit: () => send(document, fields, false),
  };
}
export type TableFile<Answer> = ReturnType<typeof useTableFile<Answer>>;

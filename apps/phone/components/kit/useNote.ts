import { use, useCallback, useEffect, useRef, useState } from 'react';
import { DialogsContext, type Dialogs } from './useDialogs';

export interface Note {
  message: string;
  action?: Parameters<Dialogs['notify']>[1];
}

/** The snackbar on show. One raised in a sheet outlives it, by moving to the screen behind. */
export function useNote(): [Note | null, (note: Note | null) => void] {
  const behind = use(DialogsContext);
  const [note, setNote] = useState<Note | null>(null);
  const live = useRef({ note, closed: false });

  useEffect(() => {
    const state = live.current;
    state.closed = false;
    return () => {
      state.closed = true;
      if (state.note) behind?.notify(state.note.message, state.note.action);
    };
  }, [behind]);

  const show = useCallback(
    (next: Note | null) => {
      if (next && live.current.closed) return behind?.notify(next.message, next.action);
      live.current.note = next;
      setNote(next);
    },
    [behind],
  );
  return [note, show];
}

import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { layout } from '@/theme/layout';
import { messageOf } from './message-of';
import { QuestionDialog } from './QuestionDialog';
import { DialogsContext, type Dialogs, type Question } from './useDialogs';
import { useNote, type Note } from './useNote';

interface Asked {
  question: Question<unknown>;
  answer: (index: number | null) => void;
}

function createDialogs(ask: (asked: Asked) => void, show: (note: Note) => void): Dialogs {
  const choose: Dialogs['choose'] = (question) =>
    new Promise((resolve) => {
      Keyboard.dismiss();
      ask({ question, answer: (index) => resolve(question.choices[index ?? -1]?.value ?? null) });
    });
  return {
    choose,
    confirm: async ({ confirmLabel, danger, ...question }) => {
      const choices = [{ value: true, label: confirmLabel, variant: danger ? 'danger' : 'main' }] as const;
      return (await choose({ ...question, choices })) ?? false;
    },
    notify: (message, action) => show({ message, action }),
    attempt: async (action, successMessage) => {
      try {
        await action();
        if (successMessage) show({ message: successMessage });
        return true;
      } catch (error) {
        await choose({
          title: 'That did not work',
          message: messageOf(error),
          choices: [],
          cancelLabel: 'OK',
        });
        return false;
      }
    },
  };
}

export function DialogsProvider({ children }: { children: ReactNode }) {
  const [[asked], setWaiting] = useState<Asked[]>([]);
  const [note, setNote] = useNote();
  const dialogs = useMemo(
    () => createDialogs((next) => setWaiting((all) => [...all, next]), setNote),
    [setNote],
  );

  return (
    <DialogsContext value={dialogs}>
      <View collapsable={false} aria-hidden={Boolean(asked)} className="flex-1">
        {children}
      </View>
      {note && (
        <Snackbar
          key={note.message}
          visible
          action={note.action}
          duration={note.action ? 8000 : 3500}
          onDismiss={() => setNote(null)}
          wrapperStyle={styles.aboveBars}
          style={[styles.snackbar, !note.action && styles.untouchable]}
        >
          {note.message}
        </Snackbar>
      )}
      {asked && (
        <QuestionDialog
          question={asked.question}
          onAnswer={(index) => {
            setWaiting((all) => all.filter((other) => other !== asked));
            asked.answer(index);
          }}
        />
      )}
    </DialogsContext>
  );
}

const styles = StyleSheet.create({
  aboveBars: { bottom: 76, alignItems: 'center' },
  snackbar: { width: '90%', maxWidth: 420, borderRadius: layout.fieldRadius },
  untouchable: { pointerEvents: 'none' },
});

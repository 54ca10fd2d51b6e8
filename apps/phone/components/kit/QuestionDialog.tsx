import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { layout } from '@/theme/layout';
import { palette } from '@/theme/palette';
import { Button } from './Button';
import { Text } from './Text';
import type { Question } from './useDialogs';

interface Props {
  question: Question<unknown>;
  /** With the place of the choice, or null for none. */
  onAnswer: (index: number | null) => void;
}

export function QuestionDialog({ question, onAnswer }: Props) {
  const { title, message, choices, cancelLabel = 'Cancel' } = question;
  const box = useRef<View>(null);
  // Takes a keyboard's focus from the button that asked.
  useEffect(() => box.current?.focus(), [question]);
  return (
    <Dialog visible onDismiss={() => onAnswer(null)} style={styles.dialog}>
      <ScrollView style={styles.content}>
        <View
          ref={box}
          tabIndex={-1}
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-2.5 p-gutter web:outline-none"
        >
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {message ? (
            <Text tone="neutral" className="mb-2">
              {message}
            </Text>
          ) : null}
          {choices.map(({ label, variant = 'secondary' }, index) => (
            <Button key={label} label={label} variant={variant} onPress={() => onAnswer(index)} />
          ))}
          <Button label={cancelLabel} variant="link" onPress={() => onAnswer(null)} />
        </View>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: layout.cardRadius,
    borderWidth: 1,
    borderColor: palette.line,
  },
  content: { marginTop: 0 },
});

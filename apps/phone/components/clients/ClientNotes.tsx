import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../kit/Button';
import { Text } from '../kit/Text';

const SHORT = { letters: 240, lines: 5 };

/** Long notes are folded, so that they do not push the history out of reach. */
export function ClientNotes({ notes }: { notes: string }) {
  const [open, setOpen] = useState(false);
  const isLong = notes.length > SHORT.letters || notes.split('\n').length > SHORT.lines;
  return (
    <View className="gap-1 rounded-field bg-page p-3">
      <Text variant="label">Notes</Text>
      <Text selectable numberOfLines={isLong && !open ? SHORT.lines : undefined}>
        {notes}
      </Text>
      {isLong && (
        <Button variant="link" label={open ? 'Show less' : 'Show all'} onPress={() => setOpen(!open)} />
      )}
    </View>
  );
}

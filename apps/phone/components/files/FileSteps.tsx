import { View } from 'react-native';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { EmptyState } from '../kit/EmptyState';
import { IconButton } from '../kit/IconButton';
import { IconTile } from '../kit/IconTile';
import { LoadingState } from '../kit/LoadingState';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';
import { useDialogs } from '../kit/useDialogs';
import { ColumnMapping } from './ColumnMapping';
import type { TableFile } from './useTableFile';

interface Props<Answer> {
  file: TableFile<Answer>;
  /** What to pick, shown until there is a file. */
  title: string;
  message: string;
}

/** Everything before a preview: the file, and whatever the server needs to ask about it. */
export function FileSteps<Answer>({ file, title, message }: Props<Answer>) {
  const { attempt } = useDialogs();
  const { document, step, busy, answer } = file;
  const pick = () => attempt(file.pick);

  if (!document) {
    const action = { label: 'Choose a file', icon: 'folder-open-outline', onPress: pick } as const;
    return <EmptyState icon="document-attach-outline" title={title} message={message} action={action} />;
  }
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3">
          <IconTile small icon="document-text-outline" />
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {document.name}
          </Text>
          <IconButton icon="folder-open-outline" label="Change file" disabled={busy} onPress={pick} />
        </View>
      </Card>
      {step.name === 'empty' && <LoadingState label="Reading the file" />}
      {step.name === 'mapping' && (
        <ColumnMapping
          layout={step.layout}
          message={step.message}
          busy={busy}
          onDone={(mapping) => answer({ mapping })}
        />
      )}
      {step.name === 'question' && (
        <Card>
          <Notice kind="warning" icon="help-circle" title="One question" message={step.message} />
          {step.question.choices.map(({ value, label }) => (
            <Button
              key={value}
              variant="secondary"
              label={label}
              disabled={busy}
              onPress={() => answer({ [step.question.option]: value })}
            />
          ))}
        </Card>
      )}
      {step.name === 'refused' && (
        <Notice
          kind="error"
          title={step.canRetry ? 'That did not work' : 'This file cannot be imported'}
          message={step.message}
          action={step.canRetry ? { label: 'Try again', busy, onPress: () => answer() } : undefined}
        />
      )}
    </>
  );
}

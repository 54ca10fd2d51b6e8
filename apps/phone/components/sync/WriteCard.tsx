import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { Columns } from '@/components/kit/Columns';
import { IconTile } from '@/components/kit/IconTile';
import { Notice } from '@/components/kit/Notice';
import { Text } from '@/components/kit/Text';
import { useDialogs } from '@/components/kit/useDialogs';
import { useFormat } from '@/hooks/useFormat';
import type { Write } from '@/hooks/useUnsaved';
import { useWrites } from '@/hooks/useWrites';
import { useCorrection } from './useCorrection';

function WaysOut({ write }: { write: Write }) {
  const { sendAgain, discard } = useWrites();
  const { confirm } = useDialogs();
  const correct = useCorrection(write);

  const confirmDiscard = async () => {
    const hasPhotos = write.kind === 'inspections' && write.action === 'create';
    const isSure = await confirm({
      title: 'Discard this change?',
      message: `“${write.label}” will be lost${hasPhotos ? ', with its photos' : ''}. This cannot be undone.`,
      confirmLabel: 'Discard',
      danger: true,
    });
    if (isSure) await discard(write.id);
  };

  // One that is held goes again by itself, once what it needs is saved.
  const isHeld = Boolean(write.heldBy);
  return (
    <Columns minWidth={110}>
      {!isHeld && correct && <Button compact label="Correct" onPress={correct} />}
      {!isHeld && (
        <Button
          compact
          variant="secondary"
          label="Send again"

          onPress={() => sendAgain(write.id)}
        />
      )}
      <Button compact variant="danger" label="Discard" onPress={confirmDiscard} />
    </Columns>
  );
}

/** One write of the queue: waiting, or not saved with the reason and the ways out. */
export function WriteCard({ write }: { write: Write }) {
  const format = useFormat();
  const { refusal, label, at } = write;
  const details = Object.values(refusal?.fields ?? {}).filter((text) => !refusal?.message.includes(text));
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={refusal ? 'alert-circle-outline' : 'cloud-upload-outline'}
          tone={refusal && 'danger'}
        />
        <View className="flex-1">
          <Text variant="strong">{label}</Text>
          <Text variant="caption">{`${refusal ? 'Not saved' : 'Waiting to be sent'} · ${format.instant(at)}`}</Text>
        </View>
      </View>
      {refusal && (
        <>
          <Notice
            kind={write.heldBy ? 'warning' : 'error'}
            message={[refusal.message, ...details].join(' ')}
          />
          <WaysOut write={write} />
        </>
      )}
    </Card>
  );
}

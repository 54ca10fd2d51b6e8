import type { Damage } from '@fleet/domain';
import { View } from 'react-native';
import type { WaitingPhoto } from '@/hooks/useWaitingPhotos';
import { tones } from '@/theme/tones';
import { Icon } from '../kit/Icon';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';
import { useDialogs } from '../kit/useDialogs';
import { PhotoStrip } from './PhotoStrip';
import { countPhotos } from './wording';

function UploadMark({ failed }: { failed: boolean }) {
  return (
    <View className="pointer-events-none absolute bottom-1 right-1 h-7 w-7 items-center justify-center rounded-full bg-page">
      <Icon
        name={failed ? 'alert-circle' : 'cloud-upload-outline'}
        size={16}
        color={tones[failed ? 'danger' : 'warning'].color}
      />
    </View>
  );
}

/** One damage with its photos: those on the server, then those still on this device. */
export function DamageReport({ damage, waiting }: { damage: Damage; waiting: WaitingPhoto[] }) {
  const { attempt } = useDialogs();
  const failed = waiting.filter((photo) => photo.failed);
  const pending = waiting.length - failed.length;
  const photos = [
    ...damage.photoPaths.map((path) => ({ key: path, path })),
    ...waiting.map((photo) => ({
      key: photo.id,
      uri: photo.uri,
      corner: <UploadMark failed={photo.failed} />,
    })),
  ];
  return (
    <View className="gap-2 border-t border-line pt-3">
      <View>
        <Text variant="strong">{damage.zone}</Text>
        {damage.description ? <Text tone="neutral">{damage.description}</Text> : null}
      </View>
      <PhotoStrip subject={damage.zone} photos={photos} />
      {pending > 0 && (
        <Text variant="caption" tone="warning">
          {countPhotos(pending)} waiting to upload
        </Text>
      )}
      {damage.uploadState === 'pending' && waiting.length === 0 && (
        <Text variant="caption">Photos are still to come from the device that took them.</Text>
      )}
      {failed.length > 0 && (
        <Notice
          kind="error"
          title={`${countPhotos(failed.length)} failed to upload`}
          message={failed[0]?.reason}
          action={{
            label: 'Retry upload',
            onPress: () => attempt(() => Promise.all(failed.map((photo) => photo.retry()))),
          }}
        />
      )}
    </View>
  );
}

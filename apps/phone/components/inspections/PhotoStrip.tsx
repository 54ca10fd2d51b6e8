import { Image, type ImageContentFit } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useImageSource } from '@/hooks/useImageSource';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';

/** On the server (`path`) or on the device (`uri`). */
export interface ShownPhoto {
  key: string;
  path?: string;
  uri?: string | null;
  /** Drawn over its thumbnail. */
  corner?: ReactNode;
}

function Picture({ photo: { path, uri }, fit }: { photo: ShownPhoto; fit: ImageContentFit }) {
  const uploaded = useImageSource(path);
  const source = useMemo(() => (uri ? { uri } : uploaded), [uri, uploaded]);
  const [failed, setFailed] = useState(false);
  if (failed)
    return (
      <View className="flex-1 items-center justify-center gap-1">
        <Icon name="cloud-offline-outline" />
        <Text variant="caption">Not loaded</Text>
      </View>
    );
  return (
    <Image
      source={source}
      accessibilityLabel="Photo of the damage"
      contentFit={fit}
      style={StyleSheet.absoluteFill}
      onError={() => setFailed(true)}
    />
  );
}

/** Thumbnails of one damage. A tap enlarges one. */
export function PhotoStrip({ subject, photos }: { subject: string; photos: readonly ShownPhoto[] }) {
  const [openAt, setOpenAt] = useState(-1);
  // As part of a picture's key, it makes one that failed try again when the connection returns.
  const { online } = useSyncStatus();
  const [reconnections, setReconnections] = useState({ online, count: 0 });
  if (reconnections.online !== online)
    setReconnections({ online, count: reconnections.count + Number(online) });
  const open = photos[openAt];
  if (photos.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <View key={photo.key}>
          <Pressable
            role="button"
            aria-label={`${subject}, photo ${index + 1}`}
            onPress={() => setOpenAt(index)}
            className="h-24 w-24 overflow-hidden rounded-field border border-line bg-sheet active:opacity-70"
          >
            <Picture key={reconnections.count} photo={photo} fit="cover" />
          </Pressable>
          {photo.corner}
        </View>
      ))}
      {open && (
        <Sheet
          visible
          title={subject}
          onClose={() => setOpenAt(-1)}
          footer={
            <View className="flex-row items-center justify-between">
              <IconButton
                icon="chevron-back"
                label="Previous photo"
                disabled={openAt === 0}
                onPress={() => setOpenAt(openAt - 1)}
              />
              <Text variant="strong">{`${openAt + 1} of ${photos.length}`}</Text>
              <IconButton
                icon="chevron-forward"
                label="Next photo"
                disabled={openAt === photos.length - 1}
                onPress={() => setOpenAt(openAt + 1)}
              />
            </View>
          }
        >
          <Picture key={open.key} photo={open} fit="contain" />
        </Sheet>
      )}
    </View>
  );
}

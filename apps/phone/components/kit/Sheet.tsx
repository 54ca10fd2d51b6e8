import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DialogsProvider } from './DialogsProvider';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Fills the sheet, unpadded: a `List`, or a `Screen` for content that scrolls. */
  children: ReactNode;
  footer?: ReactNode;
}

export function Sheet({ visible, title, onClose, children, footer }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* A modal covers the app's dialogs, so what is inside gets its own. */}
      <DialogsProvider>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="flex-1 bg-scrim" style={{ paddingTop: top + 12 }}>
            <View
              className="w-full max-w-readable flex-1 self-center overflow-hidden rounded-t-card border border-b-0 border-line bg-page"
              style={{ paddingBottom: bottom }}
            >
              <View className="flex-row items-center gap-3 px-gutter py-3">
                <Text variant="heading" role="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
              <View className="flex-1">{children}</View>
              {footer ? <Footer>{footer}</Footer> : null}
            </View>
          </View>
        </KeyboardAvoidingView>
      </DialogsProvider>
    </Modal>
  );
}

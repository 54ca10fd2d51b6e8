import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DialogsProvider } from './DialogsProvider';
import { DISCARD_QUESTION } from './discard-question';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useDialogs } from './useDialogs';
import { KeyboardAvoidingView } from './keyboard';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Fills the sheet, unpadded: a `List`, or a `Screen` for content that scrolls. */
  children: ReactNode;
  footer?: ReactNode;
  /** Closing would lose typed text, so it asks first. */
  dirty?: boolean;
}

function CloseButton({ dirty, onClose, ref }: Pick<Props, 'dirty' | 'onClose'> & { ref: Ref<() => void> }) {
  const { confirm } = useDialogs();
  const close = async () => {
    if (!dirty || (await confirm(DISCARD_QUESTION))) onClose();
  };
  useImperativeHandle(ref, () => close);
  return <IconButton icon="close" label="Close" onPress={close} />;
}

export function Sheet({ visible, title, onClose, children, footer, dirty }: Props) {
  const close = useRef<() => void>(null);
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={title}
      onRequestClose={() => close.current?.()}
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
                <CloseButton ref={close} dirty={dirty} onClose={onClose} />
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

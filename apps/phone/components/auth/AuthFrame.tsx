import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '@/assets/mark.png';
import { KeyboardAwareScrollView } from '../kit/keyboard';
import { Text } from '../kit/Text';
import { ServerSetting } from './ServerSetting';

interface Props {
  title: string;
  lead: string;
  children: ReactNode;
}

/** Room for the main button between the field being typed in and the keyboard. */
const ABOVE_KEYBOARD = 110;

export function AuthFrame({ title, lead, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <KeyboardAwareScrollView
        bottomOffset={ABOVE_KEYBOARD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="w-full max-w-md grow justify-center gap-4 self-center px-6 py-4">
          <View className="items-center gap-1 pb-3">
            <Image
              source={mark}
              accessibilityLabel="Fleet Manager"
              style={{ width: 104, height: 88 }}
              contentFit="cover"
            />
            <Text variant="title" role="heading" className="text-center">
              {title}
            </Text>
            <Text tone="neutral" className="text-center">
              {lead}
            </Text>
          </View>
          {children}
        </View>
        <ServerSetting />
      </KeyboardAwareScrollView>
    </View>
  );
}

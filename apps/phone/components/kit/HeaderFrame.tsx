import { useIsFocused } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** What shows under the header of whichever screen is in front. */
export const HeaderBanner = createContext<ReactNode>(null);

export function HeaderFrame({ children, wide = false }: { children: ReactNode; wide?: boolean }) {
  const { top } = useSafeAreaInsets();
  const banner = use(HeaderBanner);
  const inFront = useIsFocused();
  return (
    <View className="bg-page" style={{ paddingTop: top }}>
      <View className={`w-full self-center ${wide ? '' : 'max-w-readable'}`}>
        <View className="flex-row items-center gap-2.5 px-gutter py-3">{children}</View>
        {inFront && banner}
      </View>
    </View>
  );
}

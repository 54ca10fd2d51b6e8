import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Footer } from './Footer';
import { usePullToRefresh } from './usePullToRefresh';

export interface ScreenProps {
  children: ReactNode;
  /** Turn off for content that scrolls by itself, such as a `List`; it then gets no padding either. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  /** Stays in place under the content. */
  footer?: ReactNode;
  /** Use the whole width of a wide screen. */
  wide?: boolean;
}

/** The body of a tab. A pushed page uses `Page`, which adds the header. */
export function Screen({ children, scroll = true, onRefresh, footer, wide = false }: ScreenProps) {
  const refreshControl = usePullToRefresh(onRefresh);
  const width = `w-full self-center ${wide ? '' : 'max-w-readable'}`;
  return (
    <View className="flex-1 bg-page">
      {scroll ? (
        <ScrollView refreshControl={refreshControl} keyboardShouldPersistTaps="handled" tabIndex={0}>
          <View className={`gap-4 px-gutter pb-8 pt-1 ${width}`}>{children}</View>
        </ScrollView>
      ) : (
        <View className={`flex-1 ${width}`}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

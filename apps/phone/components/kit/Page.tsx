import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Deferred } from './Deferred';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { Screen, type ScreenProps } from './Screen';

/** A screen pushed over the tabs. */
export function Page({ title, caption, count, actions, ...body }: PageHeaderProps & ScreenProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: bottom }}>
      <PageHeader title={title} caption={caption} count={count} actions={actions} wide={body.wide} />
      <Deferred>
        <Screen {...body} />
      </Deferred>
    </View>
  );
}

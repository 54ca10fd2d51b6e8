import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { palette } from '@/theme/palette';
import { paperTheme } from '@/theme/paper-theme';
import { DialogsProvider } from './DialogsProvider';
import { KeyboardProvider } from './keyboard';

/** Everything that the kit's components expect above them. */
export function KitProvider({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <DialogsProvider>{children}</DialogsProvider>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from './src/components/Feedback/ToastHost';
import { PALETTES } from './src/constants/palette';
import { PaletteContext } from './src/hooks/usePalette';
import { RuntimeContext } from './src/hooks/useRuntime';
import { RootStack } from './src/navigation/RootStack';
import { StorageGate } from './src/screens/Launch/StorageGate';
import type { Runtime } from './src/startRuntime';

export const App = ({ runtime }: { runtime: Runtime }) => {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return (
    <RuntimeContext value={runtime}>
      <PaletteContext value={palette}>
        <Provider store={runtime.store}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <StatusBar barStyle="light-content" />
              <StorageGate>
                <RootStack />
              </StorageGate>
              <ToastHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </Provider>
      </PaletteContext>
    </RuntimeContext>
  );
};

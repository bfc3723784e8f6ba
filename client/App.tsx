import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { RecoveryBoundary } from '@/components/RecoveryBoundary';
import { RuntimeContext } from '@/hooks/useRuntime';
import { LayoutDirectionContext, LocalizerContext } from '@/i18n/localizerContext';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { AppRuntime } from '@/runtime/createAppRuntime';
import { useAppFonts } from '@/theme/useAppFonts';
import { ColorSchemeContext } from '@/theme/usePalette';

interface Props {
  runtime: AppRuntime;
  /** Called once the first screen has rendered. */
  onReady?: () => void;
}

export function App({ runtime, onReady }: Props): ReactNode {
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  const isReady = useAppFonts() && areSettingsLoaded;
  const localizer = useStore(runtime.localizerStore);
  const theme = useStore(runtime.stores.preferences, ({ data }) => data.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    void runtime.loadSettings().then(() => setAreSettingsLoaded(true));
  }, [runtime]);

  useEffect(() => {
    if (!isReady) return undefined;
    onReady?.();
    return runtime.startJobs();
  }, [isReady, onReady, runtime]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <LocalizerContext value={localizer}>
        <LayoutDirectionContext value={runtime.services.deviceLocale.getLayoutDirection()}>
          <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <GestureHandlerRootView>
                <StatusBar style="light" />
                <RecoveryBoundary>
                  <AppNavigator />
                </RecoveryBoundary>
              </GestureHandlerRootView>
            </SafeAreaProvider>
          </ColorSchemeContext>
        </LayoutDirectionContext>
      </LocalizerContext>
    </RuntimeContext>
  );
}

import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { RecoveryBoundary } from '@/components/RecoveryBoundary';
import { TapGuardProvider } from '@/components/tapGuard';
import { RuntimeContext } from '@/hooks/useRuntime';
import { LayoutDirectionContext, LocalizerContext } from '@/i18n/localizerContext';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { AppRuntime } from '@/runtime/AppRuntime';
import { loadSettings, startJobs } from '@/runtime/lifecycleJobs';
import type { Unsubscribe } from '@/services/Unsubscribe';
import { ColorSchemeContext } from '@/theme/usePalette';

interface Props {
  runtime: AppRuntime;
  /** The entry point starts this first, so that the fonts load while the rest is evaluated. */
  fontLoading: Promise<void>;
  /** Called once the first screen has rendered. */
  onReady?: () => void;
}

export function App({ runtime, fontLoading, onReady }: Props): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);
  const localizer = useStore(runtime.localizerStore);
  const theme = useStore(runtime.stores.preferences, ({ data }) => data.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    void Promise.all([fontLoading, loadSettings(runtime)]).then(() => setIsLoaded(true));
  }, [fontLoading, runtime]);

  useEffect(() => {
    if (!isLoaded) return undefined;
    onReady?.();
    // The jobs wait for the next frame, so that they do not delay the times.
    let stopJobs: Unsubscribe | undefined;
    const frameId = requestAnimationFrame(() => {
      stopJobs = startJobs(runtime);
    });
    return () => {
      cancelAnimationFrame(frameId);
      stopJobs?.();
    };
  }, [isLoaded, onReady, runtime]);

  if (!isLoaded) return null;
  return (
    <RuntimeContext value={runtime}>
      <LocalizerContext value={localizer}>
        <LayoutDirectionContext value={runtime.services.deviceLocale.getLayoutDirection()}>
          <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar style="light" />
              <RecoveryBoundary>
                <TapGuardProvider>
                  <AppNavigator />
                </TapGuardProvider>
              </RecoveryBoundary>
            </SafeAreaProvider>
          </ColorSchemeContext>
        </LayoutDirectionContext>
      </LocalizerContext>
    </RuntimeContext>
  );
}

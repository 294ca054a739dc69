import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { PALETTE } from '@/constants/palette';
import { AppContext } from '@/hooks/useAppContext';
import { useAppFonts } from '@/hooks/useAppFonts';
import { PaletteContext } from '@/hooks/usePalette';
import type { AppServices } from '@/services/device/types';
import { connectPush } from '@/services/push/connectPush';
import { createPreferenceStore } from '@/services/session/preferences';
import { SessionManager } from '@/services/session/sessionManager';
import { FailureScreen } from './navigation/FailureScreen';
import { FEATURES } from './navigation/features';
import { RootNavigator } from './navigation/RootNavigator';

export function createApp(services: AppServices): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const preferences = createPreferenceStore(services.settingsStore);
  const sessionManager = new SessionManager(services);
  const push = connectPush(services, sessionManager, sessionManager.restoreSession());
  const context = { services, sessionManager, preferences, push, features: FEATURES };

  return function BaretApp() {
    const canRenderText = useAppFonts();
    const sessionState = useStore(sessionManager.store);
    const { theme } = useStore(preferences);
    const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const palette = PALETTE[theme === 'system' ? systemTheme : theme];
    const isReady = canRenderText && sessionState.status !== 'restoring';

    useEffect(() => services.setNativeTheme(theme), [theme]);
    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppContext value={context}>
              <PaletteContext value={palette}>
                <StatusBar style={palette.isDark ? 'light' : 'dark'} />
                <ErrorBoundary
                  fallbackRender={({ resetErrorBoundary }) => <FailureScreen onRetry={resetErrorBoundary} />}
                >
                  {isReady && <RootNavigator sessionState={sessionState} />}
                </ErrorBoundary>
              </PaletteContext>
            </AppContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

import './global.css';
import { type ReactElement, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from './components/CrashBoundary';
import ToastHost from './components/ToastHost';
import { PortsProvider } from './contexts/PortsContext';
import { SessionManagerProvider } from './contexts/SessionContext';
import { useAppStartup } from './hooks/useAppStartup';
import AppNavigator from './navigation/AppNavigator';
import type { AppPorts } from './services/ports/AppPorts';
import { SessionManager } from './services/SessionManager';
import { DARK_PALETTE, LIGHT_PALETTE } from './theme/palette';
import { PaletteContext } from './theme/usePalette';

export default function App({ ports }: { ports: AppPorts }): ReactElement {
  const [sessionManager] = useState(() => new SessionManager(ports));
  const isLoaded = useAppStartup(ports, sessionManager);
  const isDark = useColorScheme() === 'dark';

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <CrashBoundary crashReporter={ports.crashReporter}>
            <PortsProvider value={ports}>
              <SessionManagerProvider value={sessionManager}>
                {isLoaded && <AppNavigator />}
              </SessionManagerProvider>
            </PortsProvider>
          </CrashBoundary>
          <ToastHost />
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

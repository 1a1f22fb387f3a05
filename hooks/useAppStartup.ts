import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { i18n } from '../i18n/i18n';
import { loadLanguagePreference } from '../services/languagePreference';
import type { AppPorts } from '../services/ports/AppPorts';
import { monitorConnectivity } from '../services/query/monitorConnectivity';
import { retryInForeground } from '../services/retryInForeground';
import { loadClockOffset, synchronizeClock } from '../services/serverClock';
import type { SessionManager } from '../services/SessionManager';
import { showToast } from '../services/toast';

/** Starts the app-wide listeners. Returns true once the stored state is loaded. */
export function useAppStartup(ports: AppPorts, sessionManager: SessionManager): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => monitorConnectivity(ports.apiClient), [ports]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const reportError = (error: unknown): void => ports.crashReporter.reportError(error);
    const tasks = [
      retryInForeground(loadLanguagePreference),
      retryInForeground(loadClockOffset),
      retryInForeground(() => sessionManager.restoreSession()),
    ];
    void Promise.all(tasks.map(task => task.catch(reportError))).then(() => setIsLoaded(true));

    return ports.apiClient.subscribe(event => {
      if (event.type === 'serverTime') {
        synchronizeClock(event.timeMs).catch(reportError);
      } else if (event.type === 'unauthenticated' && sessionManager.getSession()) {
        showToast('error', i18n.t('errors.UNAUTHENTICATED'));
        sessionManager.endSession().catch(reportError);
      }
    });
  }, [ports, sessionManager]);

  useEffect(() => {
    if (isLoaded) {
      void ports.hideSplashScreen();
    }
  }, [isLoaded, ports]);

  return isLoaded;
}

import { NavigationContainer, useLinkTo } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import QueryFallback from '../components/QueryFallback';
import ScreenLayout from '../components/ScreenLayout';
import { FiltersProvider } from '../contexts/FiltersContext';
import { usePorts } from '../contexts/PortsContext';
import { PositionProvider } from '../contexts/PositionContext';
import { CurrentUserProvider } from '../contexts/SessionContext';
import { useLanguageSync } from '../hooks/account/useLanguageSync';
import { useUserQuery } from '../hooks/account/useUserQuery';
import { useCheckoutRecovery } from '../hooks/cart/useCheckoutRecovery';
import { useOrderNotifications } from '../hooks/notifications/useOrderNotifications';
import { useStaffOrderNotifications } from '../hooks/staff/useStaffOrderNotifications';
import { LINKING } from './linking';
import SignedInStack from './SignedInStack';
import { useNavigationTheme } from './useNavigationTheme';

/** A separate component, so that the queries of these hooks do not re-render the navigator. */
function SessionEffects(): null {
  const { notifications } = usePorts();
  const linkTo = useLinkTo();
  useLanguageSync();
  useCheckoutRecovery();
  useOrderNotifications();
  useStaffOrderNotifications();
  useEffect(() => notifications.onNotificationPress(path => linkTo(path)), [notifications, linkTo]);
  return null;
}

export default function SignedInRoot(): ReactElement {
  const theme = useNavigationTheme();
  const userQuery = useUserQuery();
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  if (!userQuery.data) {
    return (
      <ScreenLayout>
        <QueryFallback query={userQuery} />
      </ScreenLayout>
    );
  }
  return (
    <CurrentUserProvider value={userQuery.data}>
      <PositionProvider>
        <FiltersProvider>
          <NavigationContainer
            theme={theme}
            linking={LINKING}
            documentTitle={{ enabled: false }}
            onReady={() => setIsNavigationReady(true)}
          >
            <SignedInStack />
            {isNavigationReady && <SessionEffects />}
          </NavigationContainer>
        </FiltersProvider>
      </PositionProvider>
    </CurrentUserProvider>
  );
}

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { SignInFlowProvider } from '../contexts/SignInFlowContext';
import CodeEntryScreen from '../screens/welcome/CodeEntryScreen';
import PhoneEntryScreen from '../screens/welcome/PhoneEntryScreen';
import RoleSelectScreen from '../screens/welcome/RoleSelectScreen';
import WelcomeScreen from '../screens/welcome/WelcomeScreen';
import { createQueryClient } from '../services/query/createQueryClient';
import type { SignInParamList } from './paramLists';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignInParamList>();

export default function SignInRoot(): ReactElement {
  const theme = useNavigationTheme();
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <SignInFlowProvider>
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="RoleSelect" component={RoleSelectScreen} />
            <Stack.Screen name="PhoneEntry" component={PhoneEntryScreen} />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </SignInFlowProvider>
    </QueryClientProvider>
  );
}

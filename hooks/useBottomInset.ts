import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height covered by the floating tab bar or, outside the tabs, the system bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? bottom;
}

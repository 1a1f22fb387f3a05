import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useLanguage } from '../i18n/useLanguage';
import { ELEVATION } from '../theme/elevation';
import Icon from './Icon';
import ThemedText from './ThemedText';

/** Keeps the toast below the header so that the back button stays reachable. */
const HEADER_HEIGHT = 60;

function ToastBody({ icon, message }: { icon: LucideIcon; message?: string }): ReactElement {
  return (
    <View
      role="status"
      className="mx-5 flex-row items-center gap-2.5 rounded-field bg-feature px-4 py-3"
      style={ELEVATION.high}
    >
      <Icon icon={icon} color="featureAccent" />
      <ThemedText variant="label" color="onFeature" className="shrink">
        {message}
      </ThemedText>
    </View>
  );
}

// The library keeps a hidden toast mounted, where screen readers would still reach it.
const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastBody icon={CircleCheck} message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastBody icon={CircleAlert} message={text1} />,
};

export default function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const language = useLanguage();

  // A visible toast holds text in the previous language.
  useEffect(() => Toast.hide(), [language]);

  return <Toast config={TOAST_CONFIG} topOffset={top + HEADER_HEIGHT} />;
}

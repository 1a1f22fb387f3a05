import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { usePorts } from '../../contexts/PortsContext';
import { useLanguage } from '../../i18n/useLanguage';
import type { MapViewProps } from '../../services/ports/MapView';

/** The platform's map in the current language and color scheme. Renders nothing without one. */
export default function MapCanvas(
  props: Omit<MapViewProps, 'language' | 'colorScheme'>,
): ReactElement | null {
  const { MapView } = usePorts();
  const language = useLanguage();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return MapView && <MapView language={language} colorScheme={colorScheme} {...props} />;
}

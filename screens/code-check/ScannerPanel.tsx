import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Icon from '../../components/Icon';
import StatusMessage from '../../components/StatusMessage';
import ThemedText from '../../components/ThemedText';
import { usePorts } from '../../contexts/PortsContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScannerError } from '../../services/ports/CodeScanner';

function ScannerErrorMessage({ error }: { error: ScannerError }): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = usePorts();
  return (
    <StatusMessage
      icon={CameraOff}
      tone="neutral"
      title={t(`codeCheck.scanner.${error.code}.title`)}
      description={t(`codeCheck.scanner.${error.code}.description`)}
    >
      {error.code === 'permissionRequired' && (
        <ActionButton
          label={t('codeCheck.scanner.allowCamera')}
          variant="outlined"
          onPress={error.requestPermission}
        />
      )}
      {error.code === 'permissionBlocked' && (
        <ActionButton
          label={t('common.openSettings')}
          variant="outlined"
          onPress={() => void openSystemSettings()}
        />
      )}
    </StatusMessage>
  );
}

interface ScannerPanelProps {
  onScan: (value: string) => void;
}

export default function ScannerPanel({ onScan }: ScannerPanelProps): ReactElement {
  const { t } = useTranslation();
  const { CodeScanner } = usePorts();
  const isOffline = useIsOffline();
  // Tabs stay mounted, so the camera must be released explicitly.
  const isFocused = useIsFocused();
  return (
    <View className="min-h-72 grow overflow-hidden rounded-card">
      {isFocused && (
        <CodeScanner onScan={onScan} renderError={error => <ScannerErrorMessage error={error} />}>
          <View
            pointerEvents="none"
            className="absolute inset-0 items-center justify-center gap-2 p-4"
          >
            <Icon icon={Scan} size={230} color="onFeature" strokeWidth={0.4} />
            <View className="rounded-field bg-black/60 px-3.5 py-2">
              <ThemedText variant="label" color="onFeature" className="text-center">
                {t(isOffline ? 'codeCheck.offline' : 'codeCheck.scanner.hint')}
              </ThemedText>
            </View>
          </View>
        </CodeScanner>
      )}
    </View>
  );
}

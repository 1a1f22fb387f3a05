import { useIsFocused } from '@react-navigation/native';
import Grip from 'lucide-react-native/icons/grip';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import DigitCells from '../../components/DigitCells';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import NoLocationMessage from '../../components/staff/NoLocationMessage';
import TabTitle from '../../components/TabTitle';
import ThemedText from '../../components/ThemedText';
import { useStaffLocationQuery } from '../../hooks/staff/useStaffLocationQuery';
import { useIsOffline } from '../../hooks/useIsOffline';
import { PICKUP_CODE_LENGTH } from '../../shared/rules/limits';
import Keypad from './Keypad';
import ResultModal from './ResultModal';
import ScannerPanel from './ScannerPanel';
import { useCodeCheck } from './useCodeCheck';

/** The offline state replaces the hint: a banner would push the keypad off a small screen. */
function TypedCode({ digits }: { digits: string }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const spokenDigits = [...digits].join(' ');
  return (
    <View className="grow justify-center gap-2">
      <ThemedText variant={isOffline ? 'label' : 'caption'} color={isOffline ? 'warning' : 'muted'}>
        {t(isOffline ? 'codeCheck.offline' : 'codeCheck.keypad.hint')}
      </ThemedText>
      <View
        accessible
        role="status"
        aria-label={t('codeCheck.keypad.typedCode', { digits: spokenDigits })}
      >
        <DigitCells digits={digits} length={PICKUP_CODE_LENGTH} />
      </View>
    </View>
  );
}

function CodeCheckContent(): ReactElement {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  // Tabs stay mounted, and the result modal must not open over another screen's modal.
  const isFocused = useIsFocused();
  const { digits, isChecking, result, checkCode, changeDigits, handleScan, closeResult } =
    useCodeCheck();
  const switchLabel = t(isScanning ? 'codeCheck.typeCode' : 'codeCheck.scanCode');

  return (
    <>
      <ScrollContent alwaysBounceVertical={false} className="gap-3 px-5">
        {isScanning ? (
          <ScannerPanel onScan={handleScan} />
        ) : (
          <>
            <TypedCode digits={digits} />
            <Keypad digits={digits} disabled={isChecking} onChange={changeDigits} />
          </>
        )}
        <ActionButton
          label={isChecking ? t('codeCheck.checking') : switchLabel}
          icon={isScanning ? Grip : ScanLine}
          isLoading={isChecking}
          onPress={() => setIsScanning(!isScanning)}
        />
      </ScrollContent>
      {result && isFocused && (
        <ResultModal
          result={result}
          isRetrying={isChecking}
          onRetry={checkCode}
          onClose={closeResult}
        />
      )}
    </>
  );
}

export default function CodeCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: location } = useStaffLocationQuery();
  return (
    <ScreenLayout>
      <TabTitle title={t('tabs.codeCheck')} />
      {location === null ? <NoLocationMessage /> : <CodeCheckContent />}
    </ScreenLayout>
  );
}

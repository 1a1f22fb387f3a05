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
import { getCodeRejection } from '../../hooks/staff/useCodeCheckMutation';
import { useStaffLocationQuery } from '../../hooks/staff/useStaffLocationQuery';
import { useIsOffline } from '../../hooks/useIsOffline';
import { PICKUP_CODE_LENGTH } from '../../shared/rules/limits';
import AcceptedResult from './AcceptedResult';
import FailedResult from './FailedResult';
import Keypad from './Keypad';
import RejectedResult from './RejectedResult';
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
  const { digits, mutation, changeDigits, handleScan, closeResult } = useCodeCheck();
  const switchLabel = t(isScanning ? 'codeCheck.typeCode' : 'codeCheck.scanCode');

  function renderResult(): ReactElement | null {
    if (mutation.isSuccess) {
      return <AcceptedResult order={mutation.data} onClose={closeResult} />;
    }
    if (!mutation.isError) {
      return null;
    }
    const { error, variables: code } = mutation;
    const rejection = getCodeRejection(error);
    return rejection ? (
      <RejectedResult code={code} rejection={rejection} onClose={closeResult} />
    ) : (
      <FailedResult error={error} onRetry={() => mutation.mutate(code)} onClose={closeResult} />
    );
  }

  return (
    <>
      <ScrollContent alwaysBounceVertical={false} className="gap-3 px-5">
        {isScanning ? (
          <ScannerPanel onScan={handleScan} />
        ) : (
          <>
            <TypedCode digits={digits} />
            <Keypad digits={digits} disabled={mutation.isPending} onChange={changeDigits} />
          </>
        )}
        <ActionButton
          label={mutation.isPending ? t('codeCheck.checking') : switchLabel}
          icon={isScanning ? Grip : ScanLine}
          isLoading={mutation.isPending}
          onPress={() => setIsScanning(!isScanning)}
        />
      </ScrollContent>
      {renderResult()}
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

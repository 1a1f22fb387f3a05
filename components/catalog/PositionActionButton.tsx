import Navigation from 'lucide-react-native/icons/navigation';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../../contexts/PortsContext';
import { usePosition } from '../../contexts/PositionContext';
import ActionButton from '../ActionButton';

/** The next step towards a position: the system prompt, the system settings or a retry. */
export default function PositionActionButton(
  buttonProps: Pick<ComponentProps<typeof ActionButton>, 'variant' | 'size'>,
): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = usePorts();
  const { status, requestPosition } = usePosition();

  if (status === 'blocked') {
    return (
      <ActionButton
        label={t('common.openSettings')}
        onPress={() => void openSystemSettings()}
        {...buttonProps}
      />
    );
  }
  const isRetry = status === 'failed' || status === 'outsideCity';
  return (
    <ActionButton
      icon={Navigation}
      label={t(isRetry ? 'catalog.position.retry' : 'catalog.position.allow')}
      isLoading={status === 'checking' || status === 'locating'}
      onPress={requestPosition}
      {...buttonProps}
    />
  );
}

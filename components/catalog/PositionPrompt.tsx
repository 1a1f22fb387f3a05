import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePosition } from '../../contexts/PositionContext';
import ActionButton from '../ActionButton';
import BottomPanel from '../BottomPanel';
import ThemedText from '../ThemedText';
import PositionActionButton from './PositionActionButton';
import { POSITION_MESSAGE_GROUPS } from './positionMessages';

/** Explains why there is no position and offers the next step. Closes once there is one. */
export default function PositionPrompt({ onClose }: { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { status } = usePosition();

  useEffect(() => {
    if (status === 'available') {
      onClose();
    }
  }, [status, onClose]);

  if (status === 'available') {
    return null;
  }
  const group = POSITION_MESSAGE_GROUPS[status];
  return (
    <BottomPanel
      title={t(`catalog.position.${group}.title`)}
      onClose={onClose}
      footer={
        <>
          <PositionActionButton />
          <ActionButton label={t('catalog.position.notNow')} variant="text" onPress={onClose} />
        </>
      }
    >
      <ThemedText color="body">{t(`catalog.position.${group}.message`)}</ThemedText>
    </BottomPanel>
  );
}

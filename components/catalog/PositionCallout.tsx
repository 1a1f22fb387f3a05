import NavigationOff from 'lucide-react-native/icons/navigation-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePosition } from '../../contexts/PositionContext';
import Callout from '../Callout';
import PositionActionButton from './PositionActionButton';
import { POSITION_MESSAGE_GROUPS } from './positionMessages';

/** Explains inside a sheet why its distance controls are disabled. Renders nothing with a position. */
export default function PositionCallout(): ReactElement | null {
  const { t } = useTranslation();
  const { status } = usePosition();
  if (status === 'available') {
    return null;
  }
  return (
    <Callout
      tone="neutral"
      icon={NavigationOff}
      message={t(`catalog.position.${POSITION_MESSAGE_GROUPS[status]}.message`)}
    >
      <PositionActionButton variant="outlined" size="small" />
    </Callout>
  );
}

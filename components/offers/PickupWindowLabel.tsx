import type { ReactElement } from 'react';
import { useFormatter } from '../../i18n/useFormatter';
import type { Offer } from '../../shared/contract/offers';
import { isWindowOpen } from '../../shared/rules/pickup-window';
import ThemedText from '../ThemedText';

interface PickupWindowLabelProps {
  offer: Offer;
  nowMs: number;
}

export default function PickupWindowLabel({ offer, nowMs }: PickupWindowLabelProps): ReactElement {
  const formatter = useFormatter();
  return (
    <ThemedText variant="label" color={isWindowOpen(offer, nowMs) ? 'success' : 'strong'}>
      {formatter.formatPickupWindow(offer, nowMs)}
    </ThemedText>
  );
}

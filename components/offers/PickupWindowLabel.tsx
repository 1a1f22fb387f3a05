import type { ReactElement } from 'react';
import { useFormatter } from '../../i18n/useFormatter';
import type { ZonedPickupWindow } from '../../shared/contract/common';
import { isWindowOpen } from '../../shared/rules/pickup-window';
import ThemedText from '../ThemedText';

interface PickupWindowLabelProps {
  window: ZonedPickupWindow;
  nowMs: number;
}

export default function PickupWindowLabel({ window, nowMs }: PickupWindowLabelProps): ReactElement {
  const formatter = useFormatter();
  return (
    <ThemedText variant="label" color={isWindowOpen(window, nowMs) ? 'success' : 'strong'}>
      {formatter.formatPickupWindow(window, nowMs)}
    </ThemedText>
  );
}

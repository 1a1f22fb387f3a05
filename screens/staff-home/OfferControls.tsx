import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import IconButton from '../../components/IconButton';
import QuantityStepper from '../../components/QuantityStepper';
import ThemedText from '../../components/ThemedText';
import { useOfferStatusMutation, useOfferStockMutation } from '../../hooks/staff/useOfferMutations';
import type { Offer } from '../../shared/contract/offers';
import { getSoldCount, getStockRange } from '../../utils/staffOffers';

export function PublishDraftButton({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const mutation = useOfferStatusMutation(offer.id, 'publish');
  return (
    <ActionButton
      label={t('offerEditor.action.publish')}
      variant="tinted"
      size="small"
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate()}
    />
  );
}

interface SaleControlsProps {
  offer: Offer;
  canPublish: boolean;
}

/** The stepper shows the boxes left and changes the total by the same amount. */
export function SaleControls({ offer, canPublish }: SaleControlsProps): ReactElement {
  const { t } = useTranslation();
  const isPaused = offer.status === 'paused';
  const stockMutation = useOfferStockMutation(offer.id);
  const statusMutation = useOfferStatusMutation(offer.id, isPaused ? 'publish' : 'pause');
  const stockTotal = stockMutation.isPending
    ? stockMutation.variables.optimisticStockTotal
    : offer.stockTotal;
  const soldCount = getSoldCount(offer);
  const { min, max } = getStockRange(soldCount);

  function changeRemainingCount(remainingCount: number): void {
    const optimisticStockTotal = soldCount + remainingCount;
    stockMutation.mutate({ delta: optimisticStockTotal - stockTotal, optimisticStockTotal });
  }

  return (
    <View className="flex-row items-center gap-2 border-t border-divider pt-3">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
        <ThemedText variant="label" color="body">
          {t('staff.offers.remaining')}
        </ThemedText>
        <QuantityStepper
          value={stockTotal - soldCount}
          min={min - soldCount}
          max={max - soldCount}
          onChange={changeRemainingCount}
        />
      </View>
      <IconButton
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'staff.offers.resume' : 'offerEditor.action.pause')}
        variant={isPaused ? 'primary' : 'muted'}
        disabled={statusMutation.isPending || (isPaused && !canPublish)}
        onPress={() => statusMutation.mutate()}
      />
    </View>
  );
}

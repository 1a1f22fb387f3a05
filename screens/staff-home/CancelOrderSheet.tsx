import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import BottomPanel from '../../components/BottomPanel';
import Callout from '../../components/Callout';
import ChoiceChip from '../../components/ChoiceChip';
import FormField from '../../components/FormField';
import ThemedText from '../../components/ThemedText';
import { useDraftForm } from '../../hooks/forms/useDraftForm';
import { useCancelStaffOrderMutation } from '../../hooks/staff/useCancelStaffOrderMutation';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { formatMoney } from '../../i18n/formatter';
import { showToast } from '../../services/toast';
import type { StaffCancellationInput, StaffOrder } from '../../shared/contract/orders';
import { CANCELLATION_REASON_LENGTH } from '../../shared/rules/limits';
import { validateTextLength } from '../../shared/rules/validation';

const PRESET_REASONS = ['soldOut', 'closedEarly'] as const;

interface CancelOrderSheetProps {
  order: StaffOrder;
  onClose: () => void;
}

export default function CancelOrderSheet({ order, onClose }: CancelOrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getErrorMessage, getFieldErrorMessage } = useErrorMessages();
  const mutation = useCancelStaffOrderMutation(order.id);
  const form = useDraftForm({
    storageKey: `cancellationDraft:${order.id}`,
    baseValues: { reason: '' },
    fields: ['reason'],
    validateValues: ({ reason }) => ({
      reason: validateTextLength(reason, CANCELLATION_REASON_LENGTH),
    }),
  });
  const reasonError = form.getFieldError('reason');
  const presetReasons = PRESET_REASONS.map(name => t(`staff.cancellation.preset.${name}`));

  async function cancelOrder(input: StaffCancellationInput): Promise<void> {
    await mutation.mutateAsync(input);
    form.deleteDraft();
    onClose();
    showToast('success', t('staff.cancellation.done'));
  }

  return (
    <BottomPanel
      title={t('staff.cancellation.title', { number: order.number })}
      onClose={onClose}
      footer={
        <>
          {form.submitError !== null && (
            <Callout tone="danger" message={getErrorMessage(form.submitError)} />
          )}
          <ActionButton
            label={t('staff.cancellation.confirm')}
            variant="danger"
            isLoading={form.isSubmitting}
            onPress={() => form.submitForm(cancelOrder)}
          />
        </>
      }
    >
      <ThemedText color="body">
        {t('staff.cancellation.description', { total: formatMoney(order.totalKzt) })}
      </ThemedText>
      <View className="gap-1.5">
        <FormField
          label={t('staff.cancellation.reason')}
          placeholder={t('staff.cancellation.reasonPlaceholder')}
          value={form.values.reason}
          errorMessage={getFieldErrorMessage(reasonError)}
          characterLimit={CANCELLATION_REASON_LENGTH.max}
          multiline
          onChangeText={reason => form.changeValues({ reason })}
        />
        <View className="flex-row flex-wrap gap-x-2">
          {presetReasons.map(reason => (
            <ChoiceChip
              key={reason}
              role="radio"
              label={reason}
              isSelected={reason === form.values.reason}
              onPress={() => form.changeValues({ reason })}
            />
          ))}
        </View>
      </View>
    </BottomPanel>
  );
}

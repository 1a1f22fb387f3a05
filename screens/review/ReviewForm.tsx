import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import Callout from '../../components/Callout';
import FormField from '../../components/FormField';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import ThemedText from '../../components/ThemedText';
import TopBar from '../../components/TopBar';
import { useDraftForm } from '../../hooks/forms/useDraftForm';
import { useSaveReviewMutation } from '../../hooks/reviews/useSaveReviewMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useFormatter } from '../../i18n/useFormatter';
import { showToast } from '../../services/toast';
import type { Order } from '../../shared/contract/orders';
import type { ReviewInput } from '../../shared/contract/reviews';
import { REVIEW_EDIT_PERIOD_MS, REVIEW_TEXT_LENGTH } from '../../shared/rules/limits';
import { getReviewEditDeadline, validateReview } from '../../shared/rules/review';
import ReviewedOrderCard from './ReviewedOrderCard';
import StarInput from './StarInput';

interface ReviewFormProps {
  order: Order;
  nowMs: number;
}

export default function ReviewForm({ order, nowMs }: ReviewFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { getErrorMessage, getFieldErrorMessage } = useErrorMessages();
  const { mutateAsync: saveReview } = useSaveReviewMutation(order);
  const { review, utcOffsetMinutes } = order;
  const form = useDraftForm({
    storageKey: `reviewDraft:${order.id}`,
    baseValues: { stars: review?.stars ?? 0, text: review?.text ?? '' },
    fields: ['stars', 'text'],
    validateValues: values => validateReview(values),
  });

  async function submitReview(input: ReviewInput): Promise<void> {
    await saveReview(input);
    form.deleteDraft();
    showToast('success', t(review ? 'review.updated' : 'review.posted'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ScreenLayout
      footer={
        <>
          {form.submitError ? (
            <Callout tone="danger" message={getErrorMessage(form.submitError)} />
          ) : null}
          <ActionButton
            label={t(review ? 'common.save' : 'review.submit')}
            isLoading={form.isSubmitting}
            onPress={() => form.submitForm(submitReview)}
          />
        </>
      }
    >
      <TopBar title={t(review ? 'review.ownTitle' : 'review.title')} />
      <ScrollContent hasFooter>
        <ReviewedOrderCard order={order}>
          <StarInput
            value={form.values.stars}
            hasError={form.getFieldError('stars') !== undefined}
            onChange={stars => form.changeValues({ stars })}
          />
        </ReviewedOrderCard>
        <FormField
          multiline
          label={t('review.textLabel')}
          placeholder={t('review.textPlaceholder')}
          errorMessage={getFieldErrorMessage(form.getFieldError('text'))}
          characterLimit={REVIEW_TEXT_LENGTH.max}
          readOnly={form.isSubmitting}
          value={form.values.text}
          onChangeText={text => form.changeValues({ text })}
        />
        <ThemedText variant="caption" color="muted">
          {review
            ? t('review.editNote', {
                deadline: formatter.formatDateTime(
                  getReviewEditDeadline(review),
                  utcOffsetMinutes,
                  nowMs,
                ),
              })
            : t('review.postNote', { period: formatter.formatDuration(REVIEW_EDIT_PERIOD_MS) })}
        </ThemedText>
      </ScrollContent>
    </ScreenLayout>
  );
}

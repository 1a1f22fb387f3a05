import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import ActionButton from './ActionButton';
import Callout from './Callout';
import ModalOverlay from './ModalOverlay';
import ThemedText from './ThemedText';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string;
}

/** Opens when mounted; unmount it in `onCancel` and after `onConfirm`. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading,
  errorMessage,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalOverlay label={title} onClose={onCancel}>
      <View className="flex-1 justify-center px-6 py-16" pointerEvents="box-none">
        <ScrollView
          className="grow-0 rounded-3xl bg-surface"
          contentContainerClassName="gap-2 p-5"
          bounces={false}
        >
          <ThemedText role="heading" variant="title">
            {title}
          </ThemedText>
          <ThemedText color="body" className="mb-2">
            {message}
          </ThemedText>
          {errorMessage ? <Callout tone="danger" message={errorMessage} className="mb-2" /> : null}
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <ActionButton
            label={cancelLabel ?? t('common.cancel')}
            variant="outlined"
            onPress={onCancel}
          />
        </ScrollView>
      </View>
    </ModalOverlay>
  );
}

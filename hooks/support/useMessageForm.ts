import { useTranslation } from 'react-i18next';
import { validateSupportMessage } from '../../shared/rules/support';
import type { MessageDraft } from '../../utils/chatRows';
import { type DraftForm, useDraftForm } from '../forms/useDraftForm';
import { useErrorMessages } from '../useErrorMessages';

interface MessageForm extends DraftForm<MessageDraft, 'text'> {
  textErrorMessage: string | undefined;
}

export function useMessageForm(storageKey: string): MessageForm {
  const { t } = useTranslation();
  const { getFieldErrorMessage } = useErrorMessages();
  const form = useDraftForm<MessageDraft, 'text'>({
    storageKey,
    baseValues: { text: '', photoUri: null },
    fields: ['text'],
    validateValues: validateSupportMessage,
    keepsKeyboardOpen: true,
  });
  const error = form.getFieldError('text');
  return {
    ...form,
    textErrorMessage:
      error?.code === 'REQUIRED' ? t('support.message.required') : getFieldErrorMessage(error),
  };
}

import { useTranslation } from 'react-i18next';
import { validateSupportMessage } from '../../shared/rules/support';
import type { MessageDraft } from '../../utils/chatRows';
import { type DraftForm, useDraftForm } from '../useDraftForm';
import { useErrorMessages } from '../useErrorMessages';

const EMPTY_DRAFT: MessageDraft = { text: '', photoUri: null };

interface MessageForm extends DraftForm<MessageDraft> {
  textErrorMessage: string | undefined;
}

export function useMessageForm(
  storageKey: string,
  onSubmit: (draft: MessageDraft) => Promise<void> | void,
): MessageForm {
  const { t } = useTranslation();
  const { getFieldErrorMessage } = useErrorMessages();
  const form = useDraftForm<MessageDraft>({
    storageKey,
    initialValues: EMPTY_DRAFT,
    validate: validateSupportMessage,
    onSubmit,
  });
  const error = form.fieldErrors.text;
  return {
    ...form,
    textErrorMessage:
      error?.code === 'REQUIRED' ? t('support.message.required') : getFieldErrorMessage(error),
  };
}

import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import Callout from '../../components/Callout';
import FormField from '../../components/FormField';
import PhotoSourceSheet from '../../components/photos/PhotoSourceSheet';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import LinkedOrderCard from '../../components/support/LinkedOrderCard';
import PhotoAttachment from '../../components/support/PhotoAttachment';
import TopBar from '../../components/TopBar';
import { useCreateThreadMutation } from '../../hooks/support/useCreateThreadMutation';
import { useMessageForm } from '../../hooks/support/useMessageForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { SUPPORT_MESSAGE_LENGTH } from '../../shared/rules/limits';
import type { MessageDraft } from '../../utils/chatRows';

interface NewSupportThreadScreenProps {
  route: { params?: { orderId?: string } };
}

export default function NewSupportThreadScreen({
  route,
}: NewSupportThreadScreenProps): ReactElement {
  const orderId = route.params?.orderId ?? null;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getErrorMessage } = useErrorMessages();
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const { mutateAsync: createThread } = useCreateThreadMutation(orderId);
  const form = useMessageForm(`supportThreadDraft:${orderId}`);
  const { text, photoUri } = form.values;

  async function startThread(draft: MessageDraft): Promise<void> {
    const thread = await createThread(draft);
    form.deleteDraft();
    if (navigation.isFocused()) {
      navigation.replace('SupportChat', { threadId: thread.id });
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
            label={t('support.message.send')}
            isLoading={form.isSubmitting}
            onPress={() => form.submitForm(startThread)}
          />
        </>
      }
    >
      <TopBar title={t(orderId ? 'support.newThread.orderTitle' : 'support.newThread.title')} />
      <ScrollContent hasFooter>
        {orderId !== null && <LinkedOrderCard orderId={orderId} />}
        <FormField
          multiline
          label={t('support.message.label')}
          placeholder={t('support.newThread.placeholder')}
          hint={t('support.newThread.hint')}
          errorMessage={form.textErrorMessage}
          characterLimit={SUPPORT_MESSAGE_LENGTH.max}
          readOnly={form.isSubmitting}
          value={text}
          onChangeText={value => form.changeValues({ text: value })}
        />
        {photoUri === null ? (
          <ActionButton
            label={t('support.photo.add')}
            icon={ImagePlus}
            variant="outlined"
            size="small"
            disabled={form.isSubmitting}
            className="self-start"
            onPress={() => setIsPickingPhoto(true)}
          />
        ) : (
          <PhotoAttachment uri={photoUri} onRemove={() => form.changeValues({ photoUri: null })} />
        )}
      </ScrollContent>
      {isPickingPhoto && (
        <PhotoSourceSheet
          onPick={uri => form.changeValues({ photoUri: uri })}
          onClose={() => setIsPickingPhoto(false)}
        />
      )}
    </ScreenLayout>
  );
}

import { clsx } from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMessageForm } from '../../hooks/support/useMessageForm';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { MessageDraft } from '../../utils/chatRows';
import IconButton from '../IconButton';
import PhotoSourceSheet from '../photos/PhotoSourceSheet';
import ThemedText from '../ThemedText';
import ThemedTextInput from '../ThemedTextInput';
import PhotoAttachment from './PhotoAttachment';

interface MessageComposerProps {
  threadId: string;
  onSend: (draft: MessageDraft) => void;
}

export default function MessageComposer({ threadId, onSend }: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const form = useMessageForm(`supportMessageDraft:${threadId}`);
  const { text, photoUri } = form.values;
  useAnnouncement(form.textErrorMessage);

  function sendDraft(draft: MessageDraft): void {
    onSend(draft);
    form.resetForm();
  }

  return (
    <>
      {photoUri !== null && (
        <PhotoAttachment uri={photoUri} onRemove={() => form.changeValues({ photoUri: null })} />
      )}
      {form.textErrorMessage ? (
        <ThemedText role="alert" variant="label" color="danger">
          {form.textErrorMessage}
        </ThemedText>
      ) : null}
      <View
        className={clsx(
          'flex-row items-end gap-1 rounded-[28px] border bg-surface px-1 py-0.5',
          form.textErrorMessage ? 'border-danger' : 'border-input-border',
        )}
      >
        <IconButton
          icon={ImagePlus}
          color="muted"
          label={t('support.photo.add')}
          className="mb-0.5"
          onPress={() => setIsPickingPhoto(true)}
        />
        <ThemedTextInput
          multiline
          aria-label={t('support.message.label')}
          placeholder={t('support.message.label')}
          value={text}
          onChangeText={value => form.changeValues({ text: value })}
          className="max-h-32 min-h-11 self-center web:[field-sizing:content]"
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t('support.message.send')}
          disabled={form.isSubmitting || (text.trim() === '' && photoUri === null)}
          className="my-0.5"
          onPress={() => form.submitForm(sendDraft)}
        />
      </View>
      {isPickingPhoto && (
        <PhotoSourceSheet
          onPick={uri => form.changeValues({ photoUri: uri })}
          onClose={() => setIsPickingPhoto(false)}
        />
      )}
    </>
  );
}

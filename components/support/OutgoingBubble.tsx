import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { getErrorBody } from '../../services/ports/RequestError';
import type { OutboxEntry } from '../../utils/chatRows';
import ActionButton from '../ActionButton';
import IconButton from '../IconButton';
import ThemedText from '../ThemedText';
import MessageBubble from './MessageBubble';
import type { SupportPhotoReference } from './SupportPhoto';

interface OutgoingBubbleProps {
  entry: OutboxEntry;
  onRetry: () => void;
  onRemove: () => void;
  onOpenPhoto: (photo: SupportPhotoReference) => void;
}

export default function OutgoingBubble({
  entry: { message, isSending, error },
  onRetry,
  onRemove,
  onOpenPhoto,
}: OutgoingBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  return (
    <View aria-live="polite">
      <MessageBubble
        from="user"
        text={message.text}
        photo={message.photoUri === null ? null : { uri: message.photoUri, isLocal: true }}
        caption={t(isSending ? 'support.chat.sending' : 'support.chat.notSent')}
        hasFailed={!isSending}
        onOpenPhoto={onOpenPhoto}
      />
      {!isSending && (
        <View className="items-end gap-1 pb-2 pl-14 pr-5">
          {getErrorBody(error) && (
            <ThemedText variant="caption" color="danger" className="text-right">
              {getErrorMessage(error)}
            </ThemedText>
          )}
          <View className="flex-row items-center gap-1">
            <IconButton
              icon={Trash}
              color="muted"
              label={t('support.chat.remove')}
              onPress={onRemove}
            />
            <ActionButton
              label={t('support.chat.resend')}
              icon={RotateCw}
              variant="outlined"
              size="small"
              className="shrink"
              onPress={onRetry}
            />
          </View>
        </View>
      )}
    </View>
  );
}

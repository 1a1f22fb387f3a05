import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../IconButton';
import ThemedText from '../ThemedText';
import SupportPhoto from './SupportPhoto';

interface PhotoAttachmentProps {
  uri: string;
  onRemove: () => void;
}

/** The photo of a message that is still being written. */
export default function PhotoAttachment({ uri, onRemove }: PhotoAttachmentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 rounded-field bg-surface-muted p-1.5">
      <SupportPhoto photo={{ uri, isLocal: true }} className="h-12 w-12 rounded-badge" />
      <ThemedText variant="label" color="body" className="flex-1">
        {t('support.photo.attached')}
      </ThemedText>
      <IconButton icon={X} color="muted" label={t('support.photo.remove')} onPress={onRemove} />
    </View>
  );
}

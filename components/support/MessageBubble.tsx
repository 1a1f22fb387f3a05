import { clsx } from 'clsx';
import Headset from 'lucide-react-native/icons/headset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { SupportMessage } from '../../shared/contract/support';
import Icon from '../Icon';
import ThemedText from '../ThemedText';
import SupportPhoto, { type SupportPhotoReference } from './SupportPhoto';

interface MessageBubbleProps extends Pick<SupportMessage, 'from' | 'text'> {
  photo: SupportPhotoReference | null;
  /** The time, or the delivery state. */
  caption: string;
  hasFailed?: boolean;
  onOpenPhoto: (photo: SupportPhotoReference) => void;
}

const APPEARANCES = {
  user: { className: 'rounded-br-md bg-accent', color: 'inverse', captionColor: 'inverse' },
  agent: { className: 'rounded-bl-md bg-surface-muted', color: 'strong', captionColor: 'muted' },
  failed: { className: 'rounded-br-md bg-danger-tint', color: 'strong', captionColor: 'danger' },
} as const;

export default function MessageBubble({
  from,
  text,
  photo,
  caption,
  hasFailed = false,
  onOpenPhoto,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { className, color, captionColor } = APPEARANCES[hasFailed ? 'failed' : from];
  return (
    <View
      className={clsx(
        'flex-row items-end gap-2 py-1',
        from === 'user' ? 'justify-end pl-14 pr-5' : 'pl-5 pr-10',
      )}
    >
      {from === 'agent' && (
        <View className="h-8 w-8 items-center justify-center rounded-full bg-feature">
          <Icon icon={Headset} size={16} color="featureAccent" />
        </View>
      )}
      <View className={clsx('shrink rounded-card p-1', photo && 'w-60', className)}>
        {photo && (
          <Pressable
            role="button"
            aria-label={t('support.photo.open')}
            onPress={() => onOpenPhoto(photo)}
            className="active:opacity-80"
          >
            <SupportPhoto photo={photo} className="h-40 rounded-2xl bg-surface-muted" />
          </Pressable>
        )}
        <View
          accessible
          role="group"
          aria-label={t(`support.chat.messageLabel.${from}`, { text, caption })}
          className="gap-0.5 px-2.5 py-1.5"
        >
          <ThemedText selectable color={color}>
            {text}
          </ThemedText>
          <ThemedText variant="footnote" color={captionColor} className="text-right">
            {caption}
          </ThemedText>
        </View>
      </View>
    </View>
  );
}

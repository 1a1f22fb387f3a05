import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { PhotoUploadQueue } from '../../hooks/photos/usePhotoUploadQueue';
import type { QueuedPhoto } from '../../utils/photoSelection';
import Badge from '../Badge';
import type { Category } from '../categoryAppearance';
import Icon from '../Icon';
import Photo from '../Photo';
import ThemedText from '../ThemedText';

interface RemovableTileProps {
  /** The photo's 1-based position. */
  position: number;
  onRemove: () => void;
  children: ReactNode;
}

function RemovableTile({ position, onRemove, children }: RemovableTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-1 overflow-hidden rounded-field bg-surface-muted">{children}</View>
      <Pressable
        role="button"
        aria-label={t('photos.remove', { position })}
        onPress={() => onRemove()}
        className="absolute -right-1.5 -top-1.5 h-11 w-11 items-center justify-center active:opacity-60"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-strong">
          <Icon icon={X} size={14} color="inverse" strokeWidth={2.5} />
        </View>
      </Pressable>
    </>
  );
}

interface UploadedTileProps extends Omit<RemovableTileProps, 'children'> {
  url: string;
  category: Category;
  /** Omit it when there is no other photo to choose. */
  onSelectCover?: () => void;
}

export function UploadedTile({
  url,
  category,
  position,
  onRemove,
  onSelectCover,
}: UploadedTileProps): ReactElement {
  const { t } = useTranslation();
  const isCover = position === 1;
  return (
    <RemovableTile position={position} onRemove={onRemove}>
      <Photo url={url} category={category} className="absolute inset-0" />
      {onSelectCover && (
        <Pressable
          role="radio"
          aria-checked={isCover}
          aria-label={t('photos.useAsCover', { position })}
          onPress={() => onSelectCover()}
          className="flex-1 items-start justify-end p-1.5 active:bg-black/20"
        >
          {isCover && <Badge label={t('photos.cover')} tone="accent" />}
        </Pressable>
      )}
    </RemovableTile>
  );
}

interface QueuedTileProps {
  photo: QueuedPhoto;
  position: number;
  queue: PhotoUploadQueue;
}

export function QueuedTile({ photo, position, queue }: QueuedTileProps): ReactElement {
  const { t } = useTranslation();
  const percent = Math.round(queue.getProgress(photo) * 100);
  return (
    <RemovableTile position={position} onRemove={() => queue.removePhoto(photo)}>
      <View aria-hidden className="absolute inset-0">
        <Image
          source={{ uri: photo.localUri }}
          alt=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      </View>
      {queue.getError(photo) ? (
        <Pressable
          role="button"
          aria-label={t('photos.retry', { position })}
          onPress={() => queue.retryPhoto(photo)}
          className="flex-1 justify-end bg-black/40 p-1.5 active:opacity-70"
        >
          <View className="h-9 w-9 items-center justify-center rounded-full bg-danger">
            <Icon icon={RotateCw} size={18} color="inverse" />
          </View>
        </Pressable>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('photos.uploading', { position })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="flex-1 justify-end bg-black/40 p-2.5"
        >
          <View className="h-1.5 rounded-full bg-white/40">
            <View
              className="h-1.5 min-w-1.5 rounded-full bg-white"
              style={{ width: `${percent}%` }}
            />
          </View>
        </View>
      )}
    </RemovableTile>
  );
}

export function AddPhotoTile({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="grow items-center justify-center gap-1 rounded-field border border-dashed border-accent bg-accent-tint p-1.5 active:opacity-70"
    >
      <Icon icon={ImagePlus} size={24} color="accent" strokeWidth={1.75} />
      <ThemedText variant="label" color="accent" className="text-center">
        {t('photos.add')}
      </ThemedText>
    </Pressable>
  );
}

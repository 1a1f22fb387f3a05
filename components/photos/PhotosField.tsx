import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { PhotoUploadQueue } from '../../hooks/photos/usePhotoUploadQueue';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import type { Category } from '../categoryAppearance';
import FormGroup from '../FormGroup';
import PhotoSourceSheet from './PhotoSourceSheet';
import { AddPhotoTile, QueuedTile, UploadedTile } from './PhotoTiles';

interface PhotosFieldProps {
  label: string;
  hint?: string;
  /** The uploaded photos. The first is the cover. */
  urls: string[];
  onChange: (urls: string[]) => void;
  maxCount: number;
  category: Category;
  queue: PhotoUploadQueue;
  /** Set after a submit was rejected because of unfinished uploads. */
  isBlockingSubmit: boolean;
}

export default function PhotosField({
  label,
  hint,
  urls,
  onChange,
  maxCount,
  category,
  queue,
  isBlockingSubmit,
}: PhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasCoverChoice = urls.length > 1;
  const tileClassName = maxCount === 1 ? 'min-h-36 flex-1' : 'min-h-24 flex-1';

  function getQueueErrorMessage(): string | undefined {
    const failedPhoto = queue.queuedPhotos.find(photo => photo.error);
    if (failedPhoto) {
      return getErrorMessage(failedPhoto.error);
    }
    return isBlockingSubmit && queue.queuedPhotos.length > 0
      ? t('photos.stillUploading')
      : undefined;
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <FormGroup
      label={label}
      hint={hasCoverChoice ? t('photos.coverHint') : hint}
      errorMessage={getQueueErrorMessage()}
    >
      <View className="flex-row gap-2">
        {urls.map((url, index) => {
          const otherUrls = urls.filter(other => other !== url);
          return (
            <View key={url} className={tileClassName}>
              <UploadedTile
                url={url}
                category={category}
                position={index + 1}
                onRemove={() => onChange(otherUrls)}
                onSelectCover={hasCoverChoice ? () => onChange([url, ...otherUrls]) : undefined}
              />
            </View>
          );
        })}
        {queue.queuedPhotos.map((photo, index) => (
          <View key={photo.id} className={tileClassName}>
            <QueuedTile photo={photo} position={urls.length + index + 1} queue={queue} />
          </View>
        ))}
        {urls.length + queue.queuedPhotos.length < maxCount && (
          <View className={tileClassName}>
            <AddPhotoTile onPress={openSheet} />
          </View>
        )}
      </View>
      {isSheetOpen && (
        <PhotoSourceSheet onPick={queue.addPhoto} onClose={() => setIsSheetOpen(false)} />
      )}
    </FormGroup>
  );
}

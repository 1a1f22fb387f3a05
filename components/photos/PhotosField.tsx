import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import {
  type PhotoSelectionSetter,
  usePhotoUploadQueue,
} from '../../hooks/photos/usePhotoUploadQueue';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import type { PhotoPurpose } from '../../shared/contract/photos';
import type { PhotoSelection } from '../../utils/photoSelection';
import type { Category } from '../categoryAppearance';
import FormGroup from '../FormGroup';
import PhotoSourceSheet from './PhotoSourceSheet';
import { AddPhotoTile, QueuedTile, UploadedTile } from './PhotoTiles';

interface PhotosFieldProps {
  label: string;
  hint?: string;
  purpose: PhotoPurpose;
  value: PhotoSelection;
  onChange: PhotoSelectionSetter;
  maxCount: number;
  category: Category;
  /** Set after a submit was rejected because of unfinished uploads. */
  isBlockingSubmit: boolean;
}

export default function PhotosField({
  label,
  hint,
  purpose,
  value,
  onChange,
  maxCount,
  category,
  isBlockingSubmit,
}: PhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { urls, queuedPhotos } = value;
  const queue = usePhotoUploadQueue(purpose, queuedPhotos, onChange);
  const hasCoverChoice = urls.length > 1;
  const tileClassName = maxCount === 1 ? 'min-h-36 flex-1' : 'min-h-24 flex-1';

  function getQueueErrorMessage(): string | undefined {
    const uploadError = queuedPhotos.map(queue.getError).find(Boolean);
    if (uploadError) {
      return getErrorMessage(uploadError);
    }
    return isBlockingSubmit && queuedPhotos.length > 0 ? t('photos.stillUploading') : undefined;
  }

  function setUrls(newUrls: string[]): void {
    onChange(current => ({ ...current, urls: newUrls }));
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
                onRemove={() => setUrls(otherUrls)}
                onSelectCover={hasCoverChoice ? () => setUrls([url, ...otherUrls]) : undefined}
              />
            </View>
          );
        })}
        {queuedPhotos.map((photo, index) => (
          <View key={photo.id} className={tileClassName}>
            <QueuedTile photo={photo} position={urls.length + index + 1} queue={queue} />
          </View>
        ))}
        {urls.length + queuedPhotos.length < maxCount && (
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

import { onlineManager } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../contexts/PortsContext';
import type { PhotoSize } from '../shared/contract/photos';
import { TONES } from '../theme/tones';
import { type Category, CATEGORY_APPEARANCE } from './categoryAppearance';
import CategoryArtwork from './CategoryArtwork';

interface PhotoProps {
  url: string | null | undefined;
  /** Selects the placeholder color, and the artwork shown when there is no photo or it fails to load. */
  category: Category;
  size?: PhotoSize;
  /** Must set the dimensions. */
  className: string;
}

/** A public offer or location photo. Decorative: screen readers skip it. */
function Photo({ url, category, size = 'card', className }: PhotoProps): ReactElement {
  const { apiClient } = usePorts();
  const [failedUri, setFailedUri] = useState<string>();
  const source = url ? apiClient.getPhotoSource(url, 'card', false) : null;

  // Reconnecting retries a failed load.
  useEffect(
    () =>
      onlineManager.subscribe(isOnline => {
        if (isOnline) {
          setFailedUri(undefined);
        }
      }),
    [],
  );

  return (
    <View
      aria-hidden
      className={clsx(
        'overflow-hidden',
        TONES[CATEGORY_APPEARANCE[category].tone].backgroundClassName,
        className,
      )}
    >
      {source && source.uri !== failedUri ? (
        <Image
          source={source}
          recyclingKey={source.uri}
          alt=""
          contentFit="cover"
          transition={150}
          onError={() => setFailedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CategoryArtwork category={category} />
      )}
      {/* Covers the card size, which is usually cached and so shows at once and offline. */}
      {url && size === 'full' ? (
        <Image
          source={apiClient.getPhotoSource(url, 'full', false)}
          alt=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

export default memo(Photo);

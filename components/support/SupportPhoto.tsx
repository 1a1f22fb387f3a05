import { clsx } from 'clsx';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../contexts/PortsContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { PhotoSize } from '../../shared/contract/photos';
import Icon from '../Icon';

export interface SupportPhotoReference {
  /** An uploaded photo's URL or, when `isLocal` is set, a file from the image picker. */
  uri: string;
  isLocal: boolean;
}

interface SupportPhotoProps {
  photo: SupportPhotoReference;
  /** `card` fills the frame; `full` shows the whole photo. */
  size?: PhotoSize;
  /** Must set the dimensions. */
  className: string;
}

/** Support photos are private, so they are never written to the disk cache. */
export default function SupportPhoto({
  photo: { uri, isLocal },
  size = 'card',
  className,
}: SupportPhotoProps): ReactElement {
  const { apiClient } = usePorts();
  // A connectivity change retries a failed load.
  const loadKey = `${useIsOffline()}:${uri}`;
  const [failedLoadKey, setFailedLoadKey] = useState<string>();
  const source = useMemo(
    () => (isLocal ? { uri } : apiClient.getPhotoSource(uri, size, true)),
    [apiClient, uri, isLocal, size],
  );
  return (
    <View aria-hidden className={clsx('items-center justify-center overflow-hidden', className)}>
      {failedLoadKey === loadKey ? (
        <Icon icon={ImageOff} size={28} color="muted" strokeWidth={1.5} />
      ) : (
        <Image
          source={source}
          recyclingKey={uri}
          cachePolicy="memory"
          alt=""
          contentFit={size === 'card' ? 'cover' : 'contain'}
          onError={() => setFailedLoadKey(loadKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

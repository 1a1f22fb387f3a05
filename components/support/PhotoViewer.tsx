import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../IconButton';
import ModalOverlay from '../ModalOverlay';
import SupportPhoto, { type SupportPhotoReference } from './SupportPhoto';

interface PhotoViewerProps {
  photo: SupportPhotoReference;
  onClose: () => void;
}

export default function PhotoViewer({ photo, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <ModalOverlay label={t('support.photo.attached')} onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <SupportPhoto photo={photo} size="full" className="flex-1 bg-black" />
      <View className="absolute right-4" style={{ top: top + 12 }}>
        <IconButton icon={X} variant="floating" label={t('common.close')} onPress={onClose} />
      </View>
    </ModalOverlay>
  );
}

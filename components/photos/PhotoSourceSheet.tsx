import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePorts } from '../../contexts/PortsContext';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import ActionButton from '../ActionButton';
import BottomPanel from '../BottomPanel';
import Callout from '../Callout';
import MenuRow from '../MenuRow';

interface PhotoSourceSheetProps {
  onPick: (localUri: string) => void;
  /** Also called after `onPick`. */
  onClose: () => void;
}

/** Stays open behind the system picker: iOS cannot present one while a modal is closing. */
export default function PhotoSourceSheet({ onPick, onClose }: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = usePorts();
  const { pickPhoto, errorCode } = usePhotoPicker(localUri => {
    onPick(localUri);
    onClose();
  });

  return (
    <BottomPanel title={t('photos.add')} onClose={onClose}>
      <View>
        <MenuRow
          icon={Camera}
          title={t('photos.source.camera')}
          hasDivider
          onPress={() => void pickPhoto('camera')}
        />
        <MenuRow
          icon={Images}
          title={t('photos.source.library')}
          onPress={() => void pickPhoto('library')}
        />
      </View>
      {errorCode && (
        <Callout tone="danger" message={t(`photos.pickerError.${errorCode}`)}>
          {errorCode === 'permission' && (
            <ActionButton
              label={t('common.openSettings')}
              variant="outlined"
              size="small"
              onPress={() => void openSystemSettings()}
            />
          )}
        </Callout>
      )}
    </BottomPanel>
  );
}

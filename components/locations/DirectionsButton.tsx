import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { showToast } from '../../services/toast';
import type { Coordinates } from '../../shared/contract/common';
import {
  buildDirectionsUrl,
  type DirectionsProvider,
  listDirectionsProviders,
} from '../../utils/directions';
import ActionButton from '../ActionButton';
import BottomPanel from '../BottomPanel';
import MenuRow from '../MenuRow';

const PROVIDERS = listDirectionsProviders(Platform.OS);

export default function DirectionsButton({
  destination,
}: {
  destination: Coordinates;
}): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openDirections(provider: DirectionsProvider): void {
    setIsSheetOpen(false);
    Linking.openURL(buildDirectionsUrl(provider, destination)).catch(() =>
      showToast('error', t('location.directions.failed')),
    );
  }

  return (
    <>
      <ActionButton
        label={t('location.directions.button')}
        icon={Navigation}
        variant="tinted"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomPanel title={t('location.directions.title')} onClose={() => setIsSheetOpen(false)}>
          <View>
            {PROVIDERS.map((provider, index) => (
              <MenuRow
                key={provider}
                icon={MapIcon}
                title={t(`location.directions.provider.${provider}`)}
                hasDivider={index < PROVIDERS.length - 1}
                onPress={() => openDirections(provider)}
              />
            ))}
          </View>
        </BottomPanel>
      )}
    </>
  );
}

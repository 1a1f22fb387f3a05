import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import PositionPrompt from '../../components/catalog/PositionPrompt';
import IconButton from '../../components/IconButton';
import { usePosition } from '../../contexts/PositionContext';
import { getServerTime } from '../../services/serverClock';
import type { Coordinates } from '../../shared/contract/common';
import { SECOND_MS } from '../../shared/rules/time';

/** A position that arrives later than this after the tap no longer moves the camera. */
const POSITION_TIMEOUT_MS = 5 * SECOND_MS;

interface MapControlsProps {
  hasListButton: boolean;
  onShowList: () => void;
  onShowCity: () => void;
  onShowPosition: (position: Coordinates) => void;
}

export default function MapControls({
  hasListButton,
  onShowList,
  onShowCity,
  onShowPosition,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const { position, requestPosition } = usePosition();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const requestTimeRef = useRef(-Infinity);

  const showRequestedPosition = useEffectEvent((newPosition: Coordinates) => {
    if (getServerTime() - requestTimeRef.current < POSITION_TIMEOUT_MS) {
      requestTimeRef.current = -Infinity;
      onShowPosition(newPosition);
    }
  });

  useEffect(() => {
    if (position) {
      showRequestedPosition(position);
    }
  }, [position]);

  /** Shows the last known position at once, and the updated one when it arrives. */
  function locateUser(): void {
    if (position) {
      requestTimeRef.current = getServerTime();
      requestPosition();
      onShowPosition(position);
    } else {
      setIsPromptOpen(true);
    }
  }

  function closePrompt(): void {
    setIsPromptOpen(false);
    if (position) {
      onShowPosition(position);
    }
  }

  return (
    // The bottom padding keeps the map's attribution uncovered.
    <View pointerEvents="box-none" className="flex-row items-end gap-2 pb-8">
      <View pointerEvents="box-none" className="flex-1 items-center pl-[52px]">
        {hasListButton && (
          <ActionButton
            label={t('map.showList')}
            icon={List}
            variant="dark"
            size="small"
            onPress={onShowList}
          />
        )}
      </View>
      <View className="gap-2">
        <IconButton
          icon={Maximize}
          variant="floating"
          className="border border-divider"
          label={t('map.wholeCity')}
          onPress={onShowCity}
        />
        <IconButton
          icon={LocateFixed}
          variant="floating"
          className="border border-divider"
          color={position ? 'info' : 'strong'}
          label={t('map.myPosition')}
          onPress={locateUser}
        />
      </View>
      {isPromptOpen && <PositionPrompt onClose={closePrompt} />}
    </View>
  );
}

import Footprints from 'lucide-react-native/icons/footprints';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import InfoCard from '../../components/catalog/InfoCard';
import PositionPrompt from '../../components/catalog/PositionPrompt';
import { usePosition } from '../../contexts/PositionContext';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import type { Coordinates, PickupWindow } from '../../shared/contract/common';
import type { LocationDetail } from '../../shared/contract/locations';
import { calculateDistanceKm, isWithinCity } from '../../shared/rules/geo';
import type { Tone } from '../../theme/tones';
import { assessWalk, estimateWalkingDuration, type WalkOutcome } from '../../utils/walkingEstimate';

const OUTCOME_TONES: Record<WalkOutcome, Tone> = {
  inTime: 'success',
  endsTomorrow: 'success',
  leaveNow: 'warning',
  laterWindowOnly: 'warning',
  tooLate: 'danger',
};

interface WalkingEstimateProps {
  location: LocationDetail;
  windows: PickupWindow[];
}

function EstimateCard({
  location,
  windows,
  position,
}: WalkingEstimateProps & { position: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const { utcOffsetMinutes } = location;
  const durationMs = estimateWalkingDuration(calculateDistanceKm(position, location));
  const walk = assessWalk(durationMs, windows, nowMs, utcOffsetMinutes);
  const title = t('location.walk.duration', { duration: formatter.formatDuration(durationMs) });
  if (!walk) {
    return <InfoCard icon={Footprints} title={title} />;
  }
  return (
    <InfoCard
      icon={Footprints}
      title={title}
      tone={OUTCOME_TONES[walk.outcome]}
      isStatus
      description={t(`location.walk.outcome.${walk.outcome}`, {
        endTime: formatTime(walk.endMs, utcOffsetMinutes),
        departureTime: formatTime(walk.latestDepartureMs, utcOffsetMinutes),
      })}
    />
  );
}

/** Shows the walking time or, when there is a pickup to make, offers to find the position. */
export default function WalkingEstimate({ location, windows }: WalkingEstimateProps): ReactElement {
  const { t } = useTranslation();
  const { position, status } = usePosition();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const canRequestPosition = !position && status !== 'outsideCity' && status !== 'checking';
  return (
    <>
      {position && isWithinCity(position, location) && (
        <EstimateCard location={location} windows={windows} position={position} />
      )}
      {canRequestPosition && location.liveOfferCount > 0 && (
        <InfoCard
          icon={Footprints}
          title={t('location.walk.question')}
          description={t('location.walk.invitation')}
          onPress={() => setIsPromptOpen(true)}
        />
      )}
      {isPromptOpen && <PositionPrompt onClose={() => setIsPromptOpen(false)} />}
    </>
  );
}

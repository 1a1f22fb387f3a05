import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import ThemedText from '../../components/ThemedText';
import type { OfferAction } from '../../hooks/staff/useOfferSaver';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import type { LocationDetail, LocationStatus } from '../../shared/contract/locations';
import type { OfferStatus } from '../../shared/contract/offers';
import type { OfferEditorState } from './useOfferEditor';

/** The last action is the main one. */
function listActions(offerStatus: OfferStatus, locationStatus: LocationStatus): OfferAction[] {
  if (offerStatus === 'live' || offerStatus === 'sold_out') {
    return ['pause', 'save'];
  }
  return locationStatus === 'active' ? ['save', 'publish'] : ['save'];
}

interface OfferActionsProps {
  editor: OfferEditorState;
  location: LocationDetail;
}

export default function OfferActions({ editor, location }: OfferActionsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const { status: locationStatus, utcOffsetMinutes } = location;
  const { form, savedOffer, lastAction, submitAction } = editor;
  const offerStatus = savedOffer?.status ?? 'draft';
  const actions = listActions(offerStatus, locationStatus);
  // The window is prefilled and can be below the fold, so it is repeated next to the buttons.
  const note =
    locationStatus === 'active'
      ? t('offerEditor.window.summary', {
          window: formatter.formatPickupWindow({ ...form.values.window, utcOffsetMinutes }, nowMs),
        })
      : t(`offerEditor.cannotPublish.${locationStatus}`);

  function getLabel(action: OfferAction): string {
    return action === 'save' && offerStatus === 'draft'
      ? t('offerEditor.action.saveDraft')
      : t(`offerEditor.action.${action}`);
  }

  return (
    <>
      <ThemedText variant="caption" color="body" className="text-center">
        {note}
      </ThemedText>
      <View className="flex-row flex-wrap gap-2">
        {actions.map((action, index) => {
          const isMain = index === actions.length - 1;
          return (
            <ActionButton
              key={action}
              label={getLabel(action)}
              variant={isMain ? 'primary' : 'outlined'}
              size={isMain ? 'regular' : 'small'}
              isLoading={form.isSubmitting && action === lastAction}
              disabled={form.isSubmitting && action !== lastAction}
              onPress={() => submitAction(action)}
              className={isMain ? 'grow-[3]' : 'grow'}
            />
          );
        })}
      </View>
    </>
  );
}

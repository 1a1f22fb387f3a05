import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import ThemedText from '../../components/ThemedText';
import type { OfferAction } from '../../hooks/staff/useOfferSaver';
import type { LocationStatus } from '../../shared/contract/locations';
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
  locationStatus: LocationStatus;
}

export default function OfferActions({ editor, locationStatus }: OfferActionsProps): ReactElement {
  const { t } = useTranslation();
  const { form, savedOffer, lastAction, submitAction } = editor;
  const offerStatus = savedOffer?.status ?? 'draft';
  const actions = listActions(offerStatus, locationStatus);

  function getLabel(action: OfferAction): string {
    return action === 'save' && offerStatus === 'draft'
      ? t('offerEditor.action.saveDraft')
      : t(`offerEditor.action.${action}`);
  }

  return (
    <>
      {locationStatus !== 'active' && (
        <ThemedText variant="caption" color="muted" className="text-center">
          {t(`offerEditor.cannotPublish.${locationStatus}`)}
        </ThemedText>
      )}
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

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DraftForm, useDraftForm } from '../../hooks/forms/useDraftForm';
import { useCloseEditor } from '../../hooks/forms/useCloseEditor';
import { type OfferAction, useOfferSaver } from '../../hooks/staff/useOfferSaver';
import { getServerTime } from '../../services/serverClock';
import type { LocationDetail } from '../../shared/contract/locations';
import type { Offer } from '../../shared/contract/offers';
import {
  buildEmptyOfferValues,
  copyOfferValues,
  excludeSoldStock,
  type OfferFormValues,
  renewEndedWindow,
  toOfferInput,
  toOfferValues,
  validateOfferValues,
} from '../../utils/offerForm';

const FIELDS = [
  'photos',
  'title',
  'priceKzt',
  'originalPriceKzt',
  'stockTotal',
  'pickupEnd',
  'description',
  'allergenNote',
  'terms',
] as const;

export type OfferForm = DraftForm<OfferFormValues, (typeof FIELDS)[number]>;

export interface OfferEditorProps {
  location: LocationDetail;
  /** Undefined for a blank offer. */
  offer?: Offer;
  /** Saves a new offer with the values of `offer`. */
  isCopy?: boolean;
}

export interface OfferEditorState {
  form: OfferForm;
  savedOffer: Offer | null;
  /** Null before the first submit. */
  lastAction: OfferAction | null;
  submitAction: (action: OfferAction) => void;
}

function buildBaseValues({ location, offer, isCopy }: OfferEditorProps): OfferFormValues {
  if (!offer) {
    return buildEmptyOfferValues(location, getServerTime());
  }
  return isCopy ? copyOfferValues(offer) : toOfferValues(offer);
}

export function useOfferEditor(props: OfferEditorProps): OfferEditorState {
  const { offer = null, isCopy } = props;
  const { t } = useTranslation();
  const closeEditor = useCloseEditor();
  const { savedOffer, saveFields, applyAction } = useOfferSaver(isCopy ? null : offer);
  const [lastAction, setLastAction] = useState<OfferAction | null>(null);

  function refreshValues(values: OfferFormValues): OfferFormValues {
    const renewedValues = renewEndedWindow(values, getServerTime(), savedOffer);
    return offer && isCopy ? excludeSoldStock(renewedValues, offer) : renewedValues;
  }

  const form: OfferForm = useDraftForm({
    // A copy shares its source's key, so edits to an offer that expired carry over to its repeat.
    storageKey: `offerDraft:${savedOffer?.id ?? offer?.id ?? 'new'}`,
    baseValues: buildBaseValues(props),
    isNewRecord: offer === null,
    fields: FIELDS,
    validateValues: values => validateOfferValues(values, getServerTime(), savedOffer),
    refreshValues,
  });

  function submitAction(action: OfferAction): void {
    setLastAction(action);
    form.submitForm(async values => {
      const updatedOffer = await saveFields(toOfferInput(values));
      form.deleteDraft();
      await applyAction(updatedOffer, action);
      closeEditor(t(`offerEditor.done.${action}`));
    });
  }

  return { form, savedOffer, lastAction, submitAction };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useCloseEditor } from '../../hooks/forms/useCloseEditor';
import { type DraftForm, useDraftForm } from '../../hooks/forms/useDraftForm';
import { useSaveLocationMutation } from '../../hooks/staff/useSaveLocationMutation';
import type { City } from '../../shared/contract/cities';
import type { LocationDetail, LocationInput } from '../../shared/contract/locations';
import { requiresReapproval } from '../../shared/rules/location';
import {
  buildEmptyLocationValues,
  type LocationFormValues,
  toLocationInput,
  toLocationValues,
  validateLocationValues,
} from '../../utils/locationForm';

const FIELDS = ['name', 'cityId', 'address', 'lat', 'photoUrl', 'pickupNote'] as const;

export interface LocationEditorProps {
  /** Null when creating the location. */
  location: LocationDetail | null;
  cities: City[];
}

interface LocationEditorState {
  form: DraftForm<LocationFormValues, (typeof FIELDS)[number]>;
  city: City | undefined;
  isReapprovalDialogOpen: boolean;
  /** Saves, or opens the dialog when the change would take the location off sale. */
  submitLocation: () => void;
  confirmReapproval: () => void;
  cancelReapproval: () => void;
}

export function useLocationEditor({ location, cities }: LocationEditorProps): LocationEditorState {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const closeEditor = useCloseEditor();
  const mutation = useSaveLocationMutation(location);
  const [isReapprovalDialogOpen, setIsReapprovalDialogOpen] = useState(false);

  function findCity({ cityId }: LocationFormValues): City | undefined {
    return cities.find(city => city.id === cityId);
  }

  const form = useDraftForm({
    storageKey: 'locationDraft',
    baseValues: location ? toLocationValues(location) : buildEmptyLocationValues(user.cityId ?? ''),
    isNewRecord: location === null,
    fields: FIELDS,
    validateValues: values => validateLocationValues(values, findCity(values)),
  });

  /** Applies the edits to the latest `location`, which another device may have changed. */
  function buildInput(): LocationInput {
    return toLocationInput(
      location ? { ...toLocationValues(location), ...form.changedValues } : form.values,
    );
  }

  async function saveLocation(): Promise<void> {
    await mutation.mutateAsync(buildInput());
    form.deleteDraft();
    closeEditor(t('locationEditor.saved'));
  }

  function submitLocation(): void {
    if (location?.status === 'active' && requiresReapproval(location, buildInput())) {
      form.submitForm(() => setIsReapprovalDialogOpen(true));
    } else {
      form.submitForm(saveLocation);
    }
  }

  return {
    form,
    city: findCity(form.values),
    isReapprovalDialogOpen,
    submitLocation,
    confirmReapproval: () => {
      setIsReapprovalDialogOpen(false);
      form.submitForm(saveLocation);
    },
    cancelReapproval: () => setIsReapprovalDialogOpen(false),
  };
}

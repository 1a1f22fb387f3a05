import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useCloseEditor } from '../../hooks/forms/useCloseEditor';
import { type DraftForm, useDraftForm } from '../../hooks/forms/useDraftForm';
import { type PhotoUploadQueue, usePhotoUploadQueue } from '../../hooks/photos/usePhotoUploadQueue';
import { useSaveLocationMutation } from '../../hooks/staff/useSaveLocationMutation';
import type { City } from '../../shared/contract/cities';
import type { LocationDetail } from '../../shared/contract/locations';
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
  photoQueue: PhotoUploadQueue;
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
    fields: FIELDS,
    validateValues: values => validateLocationValues(values, findCity(values)),
  });
  const photoQueue = usePhotoUploadQueue('location', photoUrl => form.changeValues({ photoUrl }));

  async function saveValues(values: LocationFormValues): Promise<void> {
    await mutation.mutateAsync(toLocationInput(values));
    form.deleteDraft();
    closeEditor(t('locationEditor.saved'));
  }

  function submitLocation(): void {
    if (photoQueue.queuedPhotos.length > 0) {
      form.scrollToField('photoUrl');
    } else if (
      location?.status === 'active' &&
      requiresReapproval(location, toLocationInput(form.values))
    ) {
      form.submitForm(() => setIsReapprovalDialogOpen(true));
    } else {
      form.submitForm(saveValues);
    }
  }

  return {
    form,
    city: findCity(form.values),
    photoQueue,
    isReapprovalDialogOpen,
    submitLocation,
    confirmReapproval: () => {
      setIsReapprovalDialogOpen(false);
      form.submitForm(saveValues);
    },
    cancelReapproval: () => setIsReapprovalDialogOpen(false),
  };
}

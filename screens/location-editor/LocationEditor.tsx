import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import ChoiceChip from '../../components/ChoiceChip';
import ConfirmDialog from '../../components/ConfirmDialog';
import ChipGroup from '../../components/forms/ChipGroup';
import DraftFormLayout, { FieldAnchor } from '../../components/forms/DraftFormLayout';
import DraftTextField from '../../components/forms/DraftTextField';
import AddressField from '../../components/map/AddressField';
import PhotosField from '../../components/photos/PhotosField';
import TopBar from '../../components/TopBar';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { LOCATION_CATEGORIES } from '../../shared/contract/locations';
import { LOCATION_NAME_LENGTH, LOCATION_PICKUP_NOTE_LENGTH } from '../../shared/rules/limits';
import CityField from './CityField';
import { type LocationEditorProps, useLocationEditor } from './useLocationEditor';

export default function LocationEditor(props: LocationEditorProps): ReactElement {
  const { t } = useTranslation();
  const { getFieldErrorMessage } = useErrorMessages();
  const editor = useLocationEditor(props);
  const { form, city } = editor;
  const { values } = form;
  const isNew = props.location === null;
  const addressError = form.getFieldError('address');
  const pointError = form.getFieldError('lat');

  return (
    <DraftFormLayout
      form={form}
      topBar={
        <TopBar
          title={t(isNew ? 'locationEditor.heading.create' : 'locationEditor.heading.edit')}
        />
      }
      actions={
        <ActionButton
          label={t(isNew ? 'locationEditor.submit' : 'common.save')}
          isLoading={form.isSubmitting}
          onPress={editor.submitLocation}
        />
      }
    >
      <DraftTextField
        form={form}
        field="name"
        label={t('locationEditor.name.label')}
        placeholder={t('locationEditor.name.placeholder')}
        characterLimit={LOCATION_NAME_LENGTH.max}
      />
      <ChipGroup role="radiogroup" label={t('locationEditor.category')}>
        {LOCATION_CATEGORIES.map(category => (
          <ChoiceChip
            key={category}
            role="radio"
            label={t(`common.locationCategory.${category}`)}
            isSelected={category === values.category}
            onPress={() => form.changeValues({ category })}
          />
        ))}
      </ChipGroup>
      <FieldAnchor field="cityId">
        <CityField
          city={city}
          onChange={({ id }) => form.changeValues({ cityId: id, point: null })}
        />
      </FieldAnchor>
      {city && (
        <FieldAnchor field={['address', 'lat']}>
          <AddressField
            key={city.id}
            city={city}
            value={{ address: values.address, point: values.point }}
            onChange={form.changeValues}
            addressError={getFieldErrorMessage(addressError)}
            pointError={
              pointError?.code === 'REQUIRED'
                ? t('locationEditor.pinRequired')
                : getFieldErrorMessage(pointError)
            }
          />
        </FieldAnchor>
      )}
      <FieldAnchor field="photoUrl">
        <PhotosField
          label={t('locationEditor.photo.label')}
          hint={t('locationEditor.photo.hint')}
          purpose="location"
          value={values.photos}
          onChange={update => form.updateValue('photos', update)}
          maxCount={1}
          category={values.category}
          isBlockingSubmit={form.scrollTarget?.field === 'photoUrl'}
        />
      </FieldAnchor>
      <DraftTextField
        form={form}
        field="pickupNote"
        label={t('locationEditor.pickupNote.label')}
        placeholder={t('locationEditor.pickupNote.placeholder')}
        characterLimit={LOCATION_PICKUP_NOTE_LENGTH.max}
        multiline
      />
      {editor.isReapprovalDialogOpen && (
        <ConfirmDialog
          title={t('locationEditor.reapproval.title')}
          message={t('locationEditor.reapproval.message')}
          confirmLabel={t('locationEditor.submit')}
          onConfirm={editor.confirmReapproval}
          onCancel={editor.cancelReapproval}
        />
      )}
    </DraftFormLayout>
  );
}

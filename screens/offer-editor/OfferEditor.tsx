import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChoiceChip from '../../components/ChoiceChip';
import ChipGroup from '../../components/forms/ChipGroup';
import DraftFormLayout, { FieldAnchor } from '../../components/forms/DraftFormLayout';
import DraftTextField from '../../components/forms/DraftTextField';
import PhotosField from '../../components/photos/PhotosField';
import SectionTitle from '../../components/SectionTitle';
import ThemedText from '../../components/ThemedText';
import TopBar from '../../components/TopBar';
import { CONTENTS_CATEGORIES } from '../../shared/contract/offers';
import { MAX_OFFER_PHOTO_COUNT, OFFER_TITLE_LENGTH } from '../../shared/rules/limits';
import { getSoldCount } from '../../utils/staffOffers';
import DeleteOfferButton from './DeleteOfferButton';
import OfferActions from './OfferActions';
import OfferDetailFields from './OfferDetailFields';
import OfferPreview from './OfferPreview';
import PickupWindowField from './PickupWindowField';
import PriceFields from './PriceFields';
import StockField from './StockField';
import { type OfferEditorProps, useOfferEditor } from './useOfferEditor';

function getMode({ offer, isCopy }: OfferEditorProps): 'create' | 'repeat' | 'edit' {
  if (!offer) {
    return 'create';
  }
  return isCopy ? 'repeat' : 'edit';
}

export default function OfferEditor(props: OfferEditorProps): ReactElement {
  const { location } = props;
  const { t } = useTranslation();
  const editor = useOfferEditor(props);
  const { form, savedOffer } = editor;
  const { values } = form;
  const soldCount = savedOffer ? getSoldCount(savedOffer) : 0;

  return (
    <DraftFormLayout
      form={form}
      topBar={
        <TopBar
          title={t(`offerEditor.heading.${getMode(props)}`)}
          trailing={
            savedOffer && <DeleteOfferButton offerId={savedOffer.id} onDeleted={form.deleteDraft} />
          }
        />
      }
      actions={<OfferActions editor={editor} location={location} />}
    >
      <FieldAnchor field="photos">
        <PhotosField
          label={t('offerEditor.photos', { max: MAX_OFFER_PHOTO_COUNT })}
          purpose="offer"
          value={values.photos}
          onChange={update => form.updateValue('photos', update)}
          maxCount={MAX_OFFER_PHOTO_COUNT}
          category={values.contentsCategory}
          isBlockingSubmit={form.scrollTarget?.field === 'photos'}
        />
      </FieldAnchor>
      <DraftTextField
        form={form}
        field="title"
        label={t('offerEditor.title.label')}
        placeholder={t('offerEditor.title.placeholder')}
        characterLimit={OFFER_TITLE_LENGTH.max}
      />
      <PriceFields form={form} />
      <StockField form={form} soldCount={soldCount} />
      <FieldAnchor field="pickupEnd">
        <PickupWindowField form={form} utcOffsetMinutes={location.utcOffsetMinutes} />
      </FieldAnchor>
      <ChipGroup role="radiogroup" label={t('offerEditor.category')}>
        {CONTENTS_CATEGORIES.map(category => (
          <ChoiceChip
            key={category}
            role="radio"
            label={t(`common.contentsCategory.${category}`)}
            isSelected={category === values.contentsCategory}
            onPress={() => form.changeValues({ contentsCategory: category })}
          />
        ))}
      </ChipGroup>
      <SectionTitle
        title={t('offerEditor.details')}
        className="-mb-1 mt-1"
        trailing={
          <ThemedText variant="caption" color="muted">
            {t('offerEditor.optional')}
          </ThemedText>
        }
      />
      <OfferDetailFields form={form} />
      <View className="mt-1 gap-3">
        <SectionTitle title={t('offerEditor.preview.title')} />
        <OfferPreview values={values} location={location} soldCount={soldCount} />
      </View>
    </DraftFormLayout>
  );
}

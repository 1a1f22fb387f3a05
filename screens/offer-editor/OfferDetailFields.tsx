import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceChip from '../../components/ChoiceChip';
import ChipGroup from '../../components/forms/ChipGroup';
import DraftTextField from '../../components/forms/DraftTextField';
import { type Diet, DIETS } from '../../shared/contract/offers';
import {
  OFFER_ALLERGEN_NOTE_LENGTH,
  OFFER_DESCRIPTION_LENGTH,
  OFFER_TERMS_LENGTH,
} from '../../shared/rules/limits';
import type { OfferForm } from './useOfferEditor';

/** The optional fields, which buyers read on the offer's page. */
export default function OfferDetailFields({ form }: { form: OfferForm }): ReactElement {
  const { t } = useTranslation();
  const { diets } = form.values;

  function toggleDiet(diet: Diet): void {
    form.changeValues({
      diets: diets.includes(diet) ? diets.filter(other => other !== diet) : [...diets, diet],
    });
  }

  return (
    <>
      <DraftTextField
        form={form}
        field="description"
        label={t('offerEditor.description.label')}
        placeholder={t('offerEditor.description.placeholder')}
        characterLimit={OFFER_DESCRIPTION_LENGTH.max}
        multiline
      />
      <ChipGroup role="group" label={t('offerEditor.diets')}>
        {DIETS.map(diet => (
          <ChoiceChip
            key={diet}
            label={t(`common.diet.${diet}`)}
            isSelected={diets.includes(diet)}
            onPress={() => toggleDiet(diet)}
          />
        ))}
      </ChipGroup>
      <DraftTextField
        form={form}
        field="allergenNote"
        label={t('offerEditor.allergenNote.label')}
        placeholder={t('offerEditor.allergenNote.placeholder')}
        characterLimit={OFFER_ALLERGEN_NOTE_LENGTH.max}
        multiline
      />
      <DraftTextField
        form={form}
        field="terms"
        label={t('offerEditor.terms.label')}
        placeholder={t('offerEditor.terms.placeholder')}
        characterLimit={OFFER_TERMS_LENGTH.max}
        multiline
      />
    </>
  );
}

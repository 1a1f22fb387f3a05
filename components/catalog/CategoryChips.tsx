import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTENTS_CATEGORIES, type ContentsCategory } from '../../shared/contract/offers';
import { toggleListValue } from '../../utils/catalogFilters';
import { CATEGORY_APPEARANCE } from '../categoryAppearance';
import ChoiceChip from '../ChoiceChip';

interface CategoryChipsProps {
  value: ContentsCategory[] | undefined;
  onChange: (value: ContentsCategory[]) => void;
}

/** One chip per contents category. The parent lays them out. */
export default function CategoryChips({
  value = [],
  onChange,
}: CategoryChipsProps): ReactElement[] {
  const { t } = useTranslation();
  return CONTENTS_CATEGORIES.map(category => (
    <ChoiceChip
      key={category}
      icon={CATEGORY_APPEARANCE[category].icon}
      label={t(`common.contentsCategory.${category}`)}
      isSelected={value.includes(category)}
      onPress={() => onChange(toggleListValue(value, category))}
    />
  ));
}

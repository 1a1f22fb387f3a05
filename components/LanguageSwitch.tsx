import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../hooks/useErrorMessages';
import { LANGUAGE_NAMES } from '../i18n/i18n';
import { useLanguage } from '../i18n/useLanguage';
import { saveLanguagePreference } from '../services/languagePreference';
import { LANGUAGES } from '../shared/contract/common';
import SegmentedControl from './SegmentedControl';

const OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export default function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { showErrorToast } = useErrorMessages();
  return (
    <SegmentedControl
      label={t('common.language')}
      options={OPTIONS}
      value={language}
      onChange={value => void saveLanguagePreference(value).catch(showErrorToast)}
    />
  );
}

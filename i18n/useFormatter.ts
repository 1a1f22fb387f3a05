import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Formatter } from './formatter';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  return useMemo(() => new Formatter(t), [t]);
}

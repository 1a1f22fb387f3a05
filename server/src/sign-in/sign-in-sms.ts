import type { Language } from '../../../shared/contract/common.ts';

/** With the app hash, each text must fit one UCS-2 segment: 70 characters. */
const SMS_TEMPLATES: Record<Language, string> = {
  ru: 'Nesibe: код входа {{code}}. Никому его не сообщайте.',
  kk: 'Nesibe: кіру коды {{code}}. Оны ешкімге айтпаңыз.',
  en: 'Nesibe: your sign-in code is {{code}}. Do not share it.',
};

export function formatSignInSms(code: string, language: Language, androidAppHash?: string): string {
  const text = SMS_TEMPLATES[language].replace('{{code}}', code);
  return androidAppHash ? `${text}\n${androidAppHash}` : text;
}

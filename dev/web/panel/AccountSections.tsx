import type { ReactElement } from 'react';
import { useLanguage } from '../../../i18n/useLanguage';
import { saveLanguagePreference } from '../../../services/languagePreference';
import { LANGUAGES, type Page } from '../../../shared/contract/common';
import { TEST_LOGINS } from '../../test-logins';
import { reloadWithSession } from '../sessionSwitch';
import { devApi, usePanelAction, usePolledQuery } from './devApi';

const VISIBLE_SMS_COUNT = 2;

async function switchAccount(phone: string): Promise<void> {
  const { data } = await devApi.post<{ token: string }>('/dev/sessions', { phone });
  reloadWithSession(data.token);
}

export function TestLoginsSection(): ReactElement {
  const { mutate: runAction } = usePanelAction();
  return (
    <section>
      <h2>Sign in as</h2>
      {TEST_LOGINS.map(({ label, phone }) => (
        <button
          key={phone}
          className="dev-panel-row"
          onClick={() => runAction(() => switchAccount(phone))}
        >
          {label} <small>{phone}</small>
        </button>
      ))}
    </section>
  );
}

export function SmsInboxSection(): ReactElement {
  const messages =
    usePolledQuery<Page<{ phone: string; text: string }>>('/dev/sms').data?.items ?? [];
  return (
    <section>
      <h2>SMS inbox</h2>
      {messages.length === 0 && <small>Sign-in codes for any number appear here.</small>}
      {messages.slice(0, VISIBLE_SMS_COUNT).map(({ phone, text }) => (
        <p key={phone + text}>
          <small>{phone}</small>
          <br />
          {text}
        </p>
      ))}
    </section>
  );
}

export function LanguageSection(): ReactElement {
  const currentLanguage = useLanguage();
  return (
    <section>
      <h2>App language</h2>
      {LANGUAGES.map(language => (
        <button
          key={language}
          aria-pressed={language === currentLanguage}
          onClick={() => void saveLanguagePreference(language)}
        >
          {language}
        </button>
      ))}
    </section>
  );
}

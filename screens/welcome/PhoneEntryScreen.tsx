import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import Callout from '../../components/Callout';
import FormField from '../../components/FormField';
import ThemedText from '../../components/ThemedText';
import { useSignInFlow } from '../../contexts/SignInFlowContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { formatNationalPhone } from '../../i18n/formatter';
import { getErrorBody } from '../../services/ports/RequestError';
import { normalizePhone } from '../../shared/rules/phone';
import { extractNationalDigits } from '../../utils/signInInput';
import SignInStep from './SignInStep';

const COUNTRY_CODE = '+7';
const PHONE_PLACEHOLDER = '700 000 00 00';

export default function PhoneEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getErrorMessage } = useErrorMessages();
  const { phoneDigits, setPhoneDigits, codeRequest } = useSignInFlow();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const phone = normalizePhone(COUNTRY_CODE + phoneDigits);

  function requestCode(): void {
    setIsSubmitted(true);
    if (phone === null || codeRequest.isPending) {
      return;
    }
    codeRequest.mutate(phone, {
      onSettled: (_result, error) => {
        // After a rate limit the previous code still works, so the user must be able to enter it.
        if (!error || getErrorBody(error)?.code === 'RATE_LIMITED') {
          setIsSubmitted(false);
          navigation.navigate('CodeEntry', { phone });
        }
      },
    });
  }

  return (
    <SignInStep
      step={2}
      title={t('welcome.phone.title')}
      description={t('welcome.phone.description')}
      footer={
        <ActionButton
          label={t('welcome.phone.submit')}
          isLoading={codeRequest.isPending}
          onPress={requestCode}
        />
      }
    >
      <FormField
        label={t('welcome.phone.label')}
        value={formatNationalPhone(phoneDigits)}
        onChangeText={text => {
          setIsSubmitted(false);
          setPhoneDigits(extractNationalDigits(text));
        }}
        onSubmitEditing={requestCode}
        errorMessage={isSubmitted && phone === null ? t('errors.PHONE_INVALID') : undefined}
        leading={<ThemedText variant="input">{COUNTRY_CODE}</ThemedText>}
        placeholder={PHONE_PLACEHOLDER}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
      />
      {isSubmitted && codeRequest.error && (
        <Callout tone="danger" message={getErrorMessage(codeRequest.error)} />
      )}
    </SignInStep>
  );
}

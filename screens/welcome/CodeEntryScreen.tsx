import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Callout from '../../components/Callout';
import DigitCells from '../../components/DigitCells';
import FormGroup from '../../components/FormGroup';
import ThemedText from '../../components/ThemedText';
import { useSignInFlow } from '../../contexts/SignInFlowContext';
import { useSignInMutation } from '../../hooks/account/useSignInMutation';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useNow } from '../../hooks/useNow';
import { formatCountdown, formatPhone } from '../../i18n/formatter';
import { getErrorBody } from '../../services/ports/RequestError';
import { SIGN_IN_CODE_LENGTH } from '../../shared/rules/limits';
import { SECOND_MS } from '../../shared/rules/time';
import { extractSignInCode } from '../../utils/signInInput';
import SignInStep from './SignInStep';

/** Android draws transparent text in black, and iOS ignores touches on a view below 1% opacity. */
const HIDDEN_INPUT_OPACITY = 0.02;

function ResendControl({ onResend }: { onResend: () => void }): ReactElement {
  const { t } = useTranslation();
  const { resendTimeMs, codeRequest } = useSignInFlow();
  const remainingMs = resendTimeMs - useNow(SECOND_MS);
  if (remainingMs > 0) {
    return (
      <ThemedText color="muted" className="py-3 text-center">
        {t('welcome.code.resendCountdown', { time: formatCountdown(remainingMs) })}
      </ThemedText>
    );
  }
  return (
    <ActionButton
      variant="text"
      label={t('welcome.code.resend')}
      isLoading={codeRequest.isPending}
      onPress={onResend}
    />
  );
}

export default function CodeEntryScreen({
  route,
}: StaticScreenProps<{ phone: string }>): ReactElement {
  const { phone } = route.params;
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  const { role, code, setCode, codeRequest } = useSignInFlow();
  const { mutate: signIn, reset: resetSignIn, isPending, error } = useSignInMutation(phone, role);
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;

  // An effect rather than a change handler: the SMS reader also sets the code.
  useEffect(() => {
    if (isComplete) {
      signIn(code);
    }
  }, [isComplete, code, signIn]);

  // A rejected code is cleared; after any other failure it stays for a retry.
  useEffect(() => {
    const errorCode = getErrorBody(error)?.code;
    if (errorCode === 'SIGN_IN_CODE_INVALID' || errorCode === 'SIGN_IN_CODE_EXPIRED') {
      setCode('');
    }
  }, [error, setCode]);

  return (
    <SignInStep
      step={3}
      title={t('welcome.code.title')}
      description={t('welcome.code.description', { phone: formatPhone(phone) })}
      footer={
        <ActionButton
          label={t('welcome.code.submit')}
          disabled={!isComplete}
          isLoading={isPending}
          onPress={() => signIn(code)}
        />
      }
    >
      <FormGroup
        label={t('welcome.code.label')}
        errorMessage={error ? getErrorMessage(error) : undefined}
      >
        <View>
          <DigitCells digits={code} length={SIGN_IN_CODE_LENGTH} hasError={error !== null} />
          {/* One transparent input over the cells keeps paste and SMS autofill native. */}
          <TextInput
            aria-label={t('welcome.code.label')}
            value={code}
            onChangeText={text => {
              if (!isPending) {
                resetSignIn();
                setCode(extractSignInCode(text, code));
              }
            }}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            caretHidden
            className="absolute inset-0 text-transparent web:outline-none"
            style={{ opacity: HIDDEN_INPUT_OPACITY }}
          />
        </View>
      </FormGroup>
      {codeRequest.error && (
        <Callout
          tone="warning"
          title={t('welcome.code.notSent')}
          message={getErrorMessage(codeRequest.error)}
        />
      )}
      <ResendControl
        onResend={() => {
          resetSignIn();
          codeRequest.mutate(phone);
        }}
      />
    </SignInStep>
  );
}

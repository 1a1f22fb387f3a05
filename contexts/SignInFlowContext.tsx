import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react';
import { useLanguage } from '../i18n/useLanguage';
import { getErrorBody } from '../services/ports/RequestError';
import { getServerTime } from '../services/serverClock';
import type { Role } from '../shared/contract/accounts';
import { SIGN_IN_RESEND_INTERVAL_MS } from '../shared/rules/limits';
import { SECOND_MS } from '../shared/rules/time';
import { createRequiredContext } from '../utils/createRequiredContext';
import { usePorts } from './PortsContext';

/** State shared by the sign-in steps, so that going back loses no input. */
interface SignInFlow {
  role: Role;
  setRole: (role: Role) => void;
  phoneDigits: string;
  setPhoneDigits: (digits: string) => void;
  code: string;
  setCode: (code: string) => void;
  /** Server time from which another code can be requested. */
  resendTimeMs: number;
  /** Its variable is the phone number in E.164 format. */
  codeRequest: UseMutationResult<void, Error, string>;
}

const [Provider, useSignInFlow] = createRequiredContext<SignInFlow>('SignInFlowContext');

export { useSignInFlow };

export function SignInFlowProvider({ children }: PropsWithChildren): ReactElement {
  const { apiClient, smsCodeReader } = usePorts();
  const language = useLanguage();
  const [role, setRole] = useState<Role>('buyer');
  const [phoneDigits, setPhoneDigits] = useState('');
  const [code, setCode] = useState('');
  const [resendTimeMs, setResendTimeMs] = useState(0);
  const stopSmsListener = useRef<() => void>(undefined);

  const codeRequest = useMutation({
    mutationFn: (phone: string) => {
      stopSmsListener.current?.();
      stopSmsListener.current = smsCodeReader?.listenForCode(setCode);
      setCode('');
      return apiClient.requestSignInCode({ phone, language });
    },
    onSuccess: () => setResendTimeMs(getServerTime() + SIGN_IN_RESEND_INTERVAL_MS),
    onError: error => {
      const body = getErrorBody(error);
      if (body?.code === 'RATE_LIMITED') {
        setResendTimeMs(getServerTime() + body.details.retryAfterSeconds * SECOND_MS);
      }
    },
  });

  useEffect(() => () => stopSmsListener.current?.(), []);

  return (
    <Provider
      value={{
        role,
        setRole,
        phoneDigits,
        setPhoneDigits,
        code,
        setCode,
        resendTimeMs,
        codeRequest,
      }}
    >
      {children}
    </Provider>
  );
}

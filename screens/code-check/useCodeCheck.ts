import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCodeCheckMutation } from '../../hooks/staff/useCodeCheckMutation';
import { getServerTime } from '../../services/serverClock';
import { showToast } from '../../services/toast';
import type { StaffOrder } from '../../shared/contract/orders';
import { PICKUP_CODE_LENGTH } from '../../shared/rules/limits';
import { normalizeDigitCode } from '../../shared/rules/text';
import { ScanDeduplicator } from '../../utils/ScanDeduplicator';

const PICKUP_CODE_PATTERN = new RegExp(`^\\d{${PICKUP_CODE_LENGTH}}$`);

export type CodeCheckResult =
  | { status: 'success'; code: string; order: StaffOrder }
  | { status: 'error'; code: string; error: Error };

interface CodeCheck {
  digits: string;
  isChecking: boolean;
  /** Kept during a retry. */
  result: CodeCheckResult | null;
  checkCode: (code: string) => void;
  /** Checks the code as soon as it is complete. */
  changeDigits: (digits: string) => void;
  handleScan: (value: string) => void;
  closeResult: () => void;
}

export function useCodeCheck(): CodeCheck {
  const { t } = useTranslation();
  const mutation = useCodeCheckMutation();
  const [digits, setDigits] = useState('');
  const [result, setResult] = useState<CodeCheckResult | null>(null);
  const [deduplicator] = useState(() => new ScanDeduplicator());
  // True from the request until its result is closed. A ref, because frames arrive between renders.
  const isBusyRef = useRef(false);

  function checkCode(code: string): void {
    isBusyRef.current = true;
    mutation.mutate(code, {
      onSuccess: order => setResult({ status: 'success', code, order }),
      onError: error => setResult({ status: 'error', code, error }),
    });
  }

  function changeDigits(newDigits: string): void {
    if (isBusyRef.current) {
      return;
    }
    setDigits(newDigits);
    if (newDigits.length === PICKUP_CODE_LENGTH) {
      checkCode(newDigits);
    }
  }

  function handleScan(value: string): void {
    const code = normalizeDigitCode(value);
    const nowMs = getServerTime();
    if (deduplicator.isDuplicate(code, nowMs)) {
      // Keeps the code ignored for as long as it stays in front of the camera.
      deduplicator.markHandled(code, nowMs);
      return;
    }
    if (isBusyRef.current) {
      return;
    }
    deduplicator.markHandled(code, nowMs);
    if (PICKUP_CODE_PATTERN.test(code)) {
      checkCode(code);
    } else {
      showToast('error', t('codeCheck.scanner.notPickupCode'));
    }
  }

  function closeResult(): void {
    if (!result || mutation.isPending) {
      return;
    }
    // The camera often returns to the same buyer's screen after the staff have fetched the box.
    deduplicator.markHandled(result.code, getServerTime());
    isBusyRef.current = false;
    setDigits('');
    setResult(null);
  }

  return {
    digits,
    isChecking: mutation.isPending,
    result,
    checkCode,
    changeDigits,
    handleScan,
    closeResult,
  };
}

import type { UseMutationResult } from '@tanstack/react-query';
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

interface CodeCheck {
  digits: string;
  mutation: UseMutationResult<StaffOrder, Error, string>;
  /** Checks the code as soon as it is complete. */
  changeDigits: (digits: string) => void;
  handleScan: (value: string) => void;
  closeResult: () => void;
}

export function useCodeCheck(): CodeCheck {
  const { t } = useTranslation();
  const mutation = useCodeCheckMutation();
  const [digits, setDigits] = useState('');
  const [deduplicator] = useState(() => new ScanDeduplicator());
  // True from the request until its result is closed. A ref, because frames arrive between renders.
  const isBusyRef = useRef(false);

  function checkCode(code: string): void {
    isBusyRef.current = true;
    mutation.mutate(code);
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
    const nowMs = getServerTime();
    if (deduplicator.isDuplicate(value, nowMs)) {
      // Keeps the code ignored for as long as it stays in front of the camera.
      deduplicator.markHandled(value, nowMs);
      return;
    }
    if (isBusyRef.current) {
      return;
    }
    deduplicator.markHandled(value, nowMs);
    const code = normalizeDigitCode(value);
    if (PICKUP_CODE_PATTERN.test(code)) {
      checkCode(code);
    } else {
      showToast('error', t('codeCheck.scanner.notPickupCode'));
    }
  }

  function closeResult(): void {
    isBusyRef.current = false;
    setDigits('');
    mutation.reset();
  }

  return { digits, mutation, changeDigits, handleScan, closeResult };
}

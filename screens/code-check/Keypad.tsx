import { clsx } from 'clsx';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon from '../../components/Icon';
import ThemedText from '../../components/ThemedText';
import { ELEVATION } from '../../theme/elevation';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const ZERO = '0';
const ROW_CLASS_NAME = 'min-h-12 grow flex-row gap-2';

interface KeyProps {
  label: string;
  onPress: () => void;
  disabled: boolean;
  isDigit?: boolean;
  children: ReactNode;
}

function Key({ label, onPress, disabled, isDigit = false, children }: KeyProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'flex-1 items-center justify-center rounded-card active:bg-divider',
        isDigit && 'bg-surface',
        disabled && 'opacity-50',
      )}
      style={isDigit ? ELEVATION.low : undefined}
    >
      {children}
    </Pressable>
  );
}

interface KeypadProps {
  digits: string;
  onChange: (digits: string) => void;
  disabled: boolean;
}

/** Grows with the available height. */
export default function Keypad({ digits, onChange, disabled }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const isErasingDisabled = disabled || digits === '';

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Key
        key={digit}
        label={digit}
        isDigit
        disabled={disabled}
        onPress={() => onChange(digits + digit)}
      >
        <ThemedText variant="numberDisplay" maxFontSizeMultiplier={1}>
          {digit}
        </ThemedText>
      </Key>
    );
  }

  return (
    <View className="grow gap-2">
      {DIGIT_ROWS.map(row => (
        <View key={row[0]} className={ROW_CLASS_NAME}>
          {row.map(renderDigitKey)}
        </View>
      ))}
      <View className={ROW_CLASS_NAME}>
        <Key
          label={t('codeCheck.keypad.clear')}
          disabled={isErasingDisabled}
          onPress={() => onChange('')}
        >
          <ThemedText variant="row" color="body" maxFontSizeMultiplier={1.3}>
            {t('codeCheck.keypad.clear')}
          </ThemedText>
        </Key>
        {renderDigitKey(ZERO)}
        <Key
          label={t('codeCheck.keypad.deleteDigit')}
          disabled={isErasingDisabled}
          onPress={() => onChange(digits.slice(0, -1))}
        >
          <Icon icon={Delete} size={26} color="body" strokeWidth={1.75} />
        </Key>
      </View>
    </View>
  );
}

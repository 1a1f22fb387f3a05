import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import BottomPanel from '../../components/BottomPanel';
import FormGroup from '../../components/FormGroup';
import ThemedText from '../../components/ThemedText';
import { formatTime } from '../../i18n/formatter';
import { MINUTE_MS } from '../../shared/rules/time';
import { TIME_STEP_MINUTES } from '../../utils/windowSelection';

const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from(
  { length: 60 / TIME_STEP_MINUTES },
  (_, index) => index * TIME_STEP_MINUTES,
);

interface NumberGridProps {
  label: string;
  options: number[];
  value: number;
  onChange: (value: number) => void;
}

function NumberGrid({ label, options, value, onChange }: NumberGridProps): ReactElement {
  return (
    <FormGroup label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap justify-center rounded-field bg-surface-muted p-0.5"
      >
        {options.map(option => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className={clsx(
              'min-h-11 w-[16.6%] items-center justify-center rounded-xl active:opacity-60',
              option === value ? 'bg-strong' : 'bg-surface-muted',
            )}
          >
            <ThemedText variant="number" color={option === value ? 'inverse' : 'body'}>
              {String(option).padStart(2, '0')}
            </ThemedText>
          </Pressable>
        ))}
      </View>
    </FormGroup>
  );
}

interface TimePickerSheetProps {
  title: string;
  /** Minutes since the city's midnight. */
  minuteOfDay: number;
  onSelect: (minuteOfDay: number) => void;
  onClose: () => void;
}

export default function TimePickerSheet({
  title,
  minuteOfDay,
  onSelect,
  onClose,
}: TimePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [hour, setHour] = useState(Math.floor(minuteOfDay / 60));
  const [minute, setMinute] = useState(minuteOfDay % 60);
  const selectedMinuteOfDay = hour * 60 + minute;
  return (
    <BottomPanel
      title={title}
      onClose={onClose}
      footer={
        <ActionButton
          label={t('offerEditor.window.setTime', {
            time: formatTime(selectedMinuteOfDay * MINUTE_MS, 0),
          })}
          onPress={() => onSelect(selectedMinuteOfDay)}
        />
      }
    >
      <NumberGrid
        label={t('offerEditor.window.hours')}
        options={HOURS}
        value={hour}
        onChange={setHour}
      />
      <NumberGrid
        label={t('offerEditor.window.minutes')}
        options={MINUTES}
        value={minute}
        onChange={setMinute}
      />
    </BottomPanel>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChipRow from '../../components/catalog/ChipRow';
import ChoiceChip from '../../components/ChoiceChip';
import FormGroup from '../../components/FormGroup';
import SelectField from '../../components/forms/SelectField';
import SegmentedControl from '../../components/SegmentedControl';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useNow } from '../../hooks/useNow';
import { formatTime, formatTimeRange } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { PICKUP_DAYS } from '../../shared/contract/catalog';
import type { PickupWindow } from '../../shared/contract/common';
import { getLocalDayDifference } from '../../shared/rules/time';
import {
  buildHourWindow,
  buildOpenWindow,
  getMinuteOfDay,
  setEndTime,
  setStartDay,
  setStartTime,
} from '../../utils/windowSelection';
import TimePickerSheet from './TimePickerSheet';
import type { OfferForm } from './useOfferEditor';

const PRESET_START_HOURS = [18, 19, 20, 21, 22];

interface PickupWindowFieldProps {
  form: OfferForm;
  utcOffsetMinutes: number;
}

export default function PickupWindowField({
  form,
  utcOffsetMinutes,
}: PickupWindowFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getFieldErrorMessage } = useErrorMessages();
  const nowMs = useNow();
  const [editedTime, setEditedTime] = useState<keyof PickupWindow | null>(null);
  const { window } = form.values;
  const errorMessage = getFieldErrorMessage(form.getFieldError('pickupEnd'));
  const startMs = Date.parse(window.pickupStart);
  const crossesMidnight =
    getLocalDayDifference(Date.parse(window.pickupEnd), startMs, utcOffsetMinutes) > 0;
  const presets = [
    { label: t('offerEditor.window.now'), value: buildOpenWindow(nowMs) },
    ...PRESET_START_HOURS.map(hour => {
      const value = buildHourWindow(hour, nowMs, utcOffsetMinutes);
      return { label: formatTimeRange({ ...value, utcOffsetMinutes }), value };
    }),
  ];

  function changeWindow(newWindow: PickupWindow): void {
    setEditedTime(null);
    form.touchField('pickupEnd');
    form.changeValues({ window: newWindow });
  }

  function renderTimeField(name: keyof PickupWindow): ReactElement {
    return (
      <View className="flex-1">
        <SelectField
          label={t(`offerEditor.window.${name}`)}
          value={formatTime(window[name], utcOffsetMinutes)}
          hasError={errorMessage !== undefined}
          onPress={() => setEditedTime(name)}
        />
      </View>
    );
  }

  const startField = renderTimeField('pickupStart');
  const endField = renderTimeField('pickupEnd');
  return (
    <FormGroup
      label={t('offerEditor.window.label')}
      errorMessage={errorMessage}
      hint={
        crossesMidnight
          ? t('offerEditor.window.endsNextDay', {
              date: formatter.formatDate(window.pickupEnd, utcOffsetMinutes, nowMs),
            })
          : undefined
      }
    >
      <View className="-mx-5">
        <ChipRow label={t('offerEditor.window.label')}>
          {presets.map(({ label, value }) => (
            <ChoiceChip
              key={label}
              role="radio"
              label={label}
              isSelected={
                value.pickupStart === window.pickupStart && value.pickupEnd === window.pickupEnd
              }
              onPress={() => changeWindow(value)}
            />
          ))}
        </ChipRow>
      </View>
      <View className="gap-2">
        <SegmentedControl
          label={t('offerEditor.window.day')}
          options={PICKUP_DAYS.map((day, dayOffset) => ({
            value: String(dayOffset),
            label: t(`format.${day}`),
          }))}
          value={String(getLocalDayDifference(startMs, nowMs, utcOffsetMinutes))}
          onChange={dayOffset =>
            changeWindow(setStartDay(window, Number(dayOffset), nowMs, utcOffsetMinutes))
          }
        />
        <View className="flex-row items-center gap-2">
          {startField}
          <View className="h-0.5 w-2.5 bg-input-border" />
          {endField}
        </View>
      </View>
      {editedTime && (
        <TimePickerSheet
          title={t(`offerEditor.window.${editedTime}`)}
          minuteOfDay={getMinuteOfDay(window[editedTime], utcOffsetMinutes)}
          onSelect={minuteOfDay =>
            changeWindow(
              editedTime === 'pickupStart'
                ? setStartTime(window, minuteOfDay, nowMs, utcOffsetMinutes)
                : setEndTime(window, minuteOfDay, utcOffsetMinutes),
            )
          }
          onClose={() => setEditedTime(null)}
        />
      )}
    </FormGroup>
  );
}

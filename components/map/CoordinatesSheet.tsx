import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '../../shared/contract/common';
import { isWithinCity } from '../../shared/rules/geo';
import { formatCoordinates, parseCoordinates } from '../../utils/coordinatesText';
import ActionButton from '../ActionButton';
import BottomPanel from '../BottomPanel';
import FormField from '../FormField';

interface CoordinatesSheetProps {
  cityCenter: Coordinates;
  initialPoint: Coordinates | null;
  onConfirm: (point: Coordinates) => void;
  onClose: () => void;
}

/** Replaces the pin picker when no map is available. */
export default function CoordinatesSheet({
  cityCenter,
  initialPoint,
  onConfirm,
  onClose,
}: CoordinatesSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialPoint ? formatCoordinates(initialPoint) : '');
  const [errorCode, setErrorCode] = useState<'invalid' | 'outsideCity'>();
  const example = formatCoordinates(cityCenter);

  function submitCoordinates(): void {
    const point = parseCoordinates(text);
    if (point && isWithinCity(point, cityCenter)) {
      onConfirm(point);
    } else {
      setErrorCode(point ? 'outsideCity' : 'invalid');
    }
  }

  return (
    <BottomPanel
      title={t('address.picker.title')}
      onClose={onClose}
      footer={<ActionButton label={t('address.picker.confirm')} onPress={submitCoordinates} />}
    >
      <FormField
        label={t('address.coordinates.label')}
        hint={t('address.coordinates.hint')}
        errorMessage={errorCode && t(`address.coordinates.error.${errorCode}`, { example })}
        placeholder={example}
        keyboardType="numbers-and-punctuation"
        value={text}
        onChangeText={value => {
          setText(value);
          setErrorCode(undefined);
        }}
        onSubmitEditing={submitCoordinates}
      />
    </BottomPanel>
  );
}

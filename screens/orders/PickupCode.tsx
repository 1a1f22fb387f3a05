import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import ThemedText from '../../components/ThemedText';
import { LIGHT_PALETTE } from '../../theme/palette';

const DIGIT_GROUP_LENGTH = 3;
const MAX_FONT_SCALE = 1.3;
const QR_MODULE_SIZE = 7;
/** Six digits fit a version 1 symbol, which has 21 modules per side. */
const QR_SIZE = 21 * QR_MODULE_SIZE;
const QR_QUIET_ZONE = 4 * QR_MODULE_SIZE;

export default function PickupCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const digitGroups = [code.slice(0, DIGIT_GROUP_LENGTH), code.slice(DIGIT_GROUP_LENGTH)];
  return (
    <View className="items-center">
      <View
        accessible
        role="img"
        aria-label={t('orders.code.spoken', { digits: [...code].join(', ') })}
        className="items-center"
      >
        <ThemedText variant="overline" color="muted">
          {t('orders.code.title')}
        </ThemedText>
        <View className="flex-row gap-3">
          {digitGroups.map((digits, index) => (
            <ThemedText
              key={index}
              variant="numberDisplay"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="tracking-[2px]"
            >
              {digits}
            </ThemedText>
          ))}
        </View>
      </View>
      {/* Scanners need dark modules on white in both color schemes. */}
      <View
        accessible
        role="img"
        aria-label={t('orders.code.qr')}
        className="mt-1 rounded-field bg-white"
        style={{ padding: QR_QUIET_ZONE }}
      >
        <QRCode value={code} size={QR_SIZE} ecl="H" color={LIGHT_PALETTE.strong} />
      </View>
      <ThemedText variant="row" className="mt-2 text-center">
        {t('orders.code.hint')}
      </ThemedText>
      <ThemedText variant="caption" color="muted" className="text-center">
        {t('orders.code.offlineHint')}
      </ThemedText>
    </View>
  );
}

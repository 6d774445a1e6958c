import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useTheme } from '../../context/ThemeContext';

const MARGIN_MODULE_COUNT = 4;
/** The 40 bytes of a payload need QR version 3 at level M. A longer payload only has smaller modules. */
const MODULE_COUNT = 29;

/** Black on white in any theme, with the margin that the QR standard requires. `size` includes the margin. */
export function CouponQrCode({ payload, size }: { payload: string; size: number }) {
  const { t } = useTranslation('wallet');
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('coupon.qrCode')}>
      <QRCode
        value={payload}
        size={size}
        ecl="M"
        quietZone={(size / MODULE_COUNT) * MARGIN_MODULE_COUNT}
        color={colors.ink}
        backgroundColor={colors.paper}
      />
    </View>
  );
}

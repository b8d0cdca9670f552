import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QrCodeDrawing from 'react-native-qrcode-svg';

/** Scanners need a white margin of four modules, and a QRIS code is over forty modules wide. */
const QUIET_ZONE_SHARE = 0.1;

/** Black on white in either theme. `size` includes the margin. */
export function QrCode({ payload, size }: { payload: string; size: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.qrisCode')}>
      <QrCodeDrawing value={payload} size={size} quietZone={size * QUIET_ZONE_SHARE} />
    </View>
  );
}

import type { ReactElement, Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Guilloche } from '../../ui/Guilloche';
import { Printable } from '../../ui/Printable';
import { QrCode } from '../../ui/QrCode';
import { Text } from '../../ui/Text';
import { space, typeScale, type ColorName, type TextVariant } from '../../ui/theme';
import type { Payee } from './payeeOf';

// A4 at 150 dots an inch, or A6 at 300, whatever the density of the phone's screen.
const WIDTH = 1240 / PixelRatio.get();
const HEIGHT = 1754 / PixelRatio.get();

/** The poster is laid out as if it were 400 points wide. */
const SCALE = WIDTH / 400;

/** Customers read the poster, so it is in Indonesian whatever the app's language. */
const HOW_TO_PAY = 'Pindai dengan aplikasi bank atau dompet digital.\nPeriksa nama, lalu bayar.';

type Props = { payload: string; payee: Payee; ref: Ref<View> };

/** The picture that Save and Share give. It is drawn beside the screen, out of sight, because it is larger than one. */
export function Poster({ payload, payee, ref }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.outOfSight}>
      <Printable ref={ref}>
        <View style={styles.poster}>
          <View>
            <Line variant="amount" color="brand" text="QRIS" />
            <Line variant="caption" color="muted" text="QR Code Standar Pembayaran Nasional" />
          </View>
          <Guilloche height={space.xl * SCALE} />
          <View style={styles.code}>
            <Line variant="title" text={payee.name} />
            {payee.nmid !== null && <Line variant="caption" text={`NMID: ${payee.nmid}`} />}
            <QrCode payload={payload} size={290 * SCALE} />
          </View>
          <View>
            <Line variant="figure" color="brand" text="SATU QRIS UNTUK SEMUA" />
            <Line variant="caption" color="muted" text={HOW_TO_PAY} />
          </View>
        </View>
      </Printable>
    </View>
  );
}

function Line({ variant, color, text }: { variant: TextVariant; color?: ColorName; text: string }): ReactElement {
  const { fontSize, lineHeight } = typeScale[variant];
  const scaled = { fontSize: fontSize * SCALE, lineHeight: lineHeight * SCALE };
  return (
    <Text variant={variant} color={color} centered allowFontScaling={false} style={scaled}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  outOfSight: { position: 'absolute', bottom: 0, left: -2 * WIDTH },
  poster: { width: WIDTH, height: HEIGHT, padding: space.xl * SCALE, justifyContent: 'space-between' },
  code: { alignItems: 'center' },
});

import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMerchant } from '../../api/useMerchant';
import { useKeepAwake } from '../../device/useKeepAwake';
import { Printable } from '../../ui/Printable';
import { QrCode } from '../../ui/QrCode';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { payeeOf } from './payeeOf';

/** The rest of the screen's height stays free for news of the payment. */
const CODE_SHARE_OF_HEIGHT = 0.38;
/** Any larger, and the name would push the code out of view. */
const MAX_PAYEE_SCALE = 1.4;

type Props = { payload: string; fillsWidth?: boolean; children?: ReactNode; ref?: Ref<View> };

/** A code for a customer to scan off the screen, under the name that their app will show. */
export function CodeCard({ payload, fillsWidth = false, children, ref }: Props): ReactElement {
  useKeepAwake();
  const { width, height } = useWindowDimensions();
  const largestSize = Math.min(width, height) - 2 * space.xl;
  const size = fillsWidth ? largestSize : Math.min(largestSize, height * CODE_SHARE_OF_HEIGHT);
  const { data: merchant } = useMerchant();
  const payee = merchant && payeeOf(payload, merchant);

  return (
    <Printable ref={ref}>
      <View style={styles.card}>
        {payee && (
          <Text variant="heading" centered maxScale={MAX_PAYEE_SCALE}>
            {payee.name}
          </Text>
        )}
        {payee?.nmid && (
          <Text variant="caption" color="muted" centered maxScale={MAX_PAYEE_SCALE}>
            NMID: {payee.nmid}
          </Text>
        )}
        <QrCode payload={payload} size={size} />
        {children && <View style={styles.details}>{children}</View>}
      </View>
    </Printable>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: space.md },
  details: { paddingHorizontal: space.md, paddingBottom: space.md },
});

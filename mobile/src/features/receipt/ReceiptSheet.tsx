import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Amount } from '../../ui/Amount';
import { Badge } from '../../ui/Badge';
import { Fact } from '../../ui/Fact';
import { Guilloche } from '../../ui/Guilloche';
import { Printable } from '../../ui/Printable';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { ReceiptBasket } from './ReceiptBasket';
import type { Receipt } from './receiptOf';

/** The narrowest screen on which a token fits one line in the title's size. */
const LARGE_TOKEN_WIDTH = 360;
/** Any larger, and the name would push the amount or a token out of view. */
const MAX_NAME_SCALE = 1.2;

export function ReceiptSheet({ receipt, ref }: { receipt: Receipt; ref: Ref<View> }): ReactElement {
  const { t } = useTranslation();
  const tokenVariant = useWindowDimensions().width < LARGE_TOKEN_WIDTH ? 'figure' : 'title';
  return (
    <Printable ref={ref}>
      <View style={styles.sheet}>
        <View>
          <Text variant="title" centered maxScale={MAX_NAME_SCALE}>
            {receipt.shopName}
          </Text>
          <Text variant="caption" color="muted" centered>
            {receipt.city}
          </Text>
        </View>
        <Guilloche height={28} />
        <View style={styles.total}>
          <Amount value={receipt.amount} />
          <Badge {...receipt.status} />
        </View>
        {receipt.token !== undefined && (
          <View>
            <Text color="muted" centered>
              {t('topupStatus.token')}
            </Text>
            <Text variant={tokenVariant} centered selectable>
              {receipt.token}
            </Text>
          </View>
        )}
        {receipt.basket && <ReceiptBasket {...receipt.basket} />}
        <View>
          {receipt.facts.map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </View>
        <Text variant="caption" color="muted" centered>
          {t('receipt.thanks')}
        </Text>
      </View>
    </Printable>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: space.md, padding: space.lg },
  total: { alignItems: 'center', gap: space.xs },
});

import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../ui/Amount';
import { Badge } from '../../ui/Badge';
import { Fact } from '../../ui/Fact';
import { Guilloche } from '../../ui/Guilloche';
import { Printable } from '../../ui/Printable';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { ReceiptBasket } from './ReceiptBasket';
import type { Receipt } from './receiptOf';

export function ReceiptSheet({ receipt, ref }: { receipt: Receipt; ref: Ref<View> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Printable ref={ref}>
      <View style={styles.sheet}>
        <View>
          <Text variant="title" centered>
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
            <Text variant="title" centered selectable>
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

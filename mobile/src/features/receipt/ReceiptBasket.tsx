import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fact } from '../../ui/Fact';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import type { BasketLines } from './basketLines';

export function ReceiptBasket({ items, sums }: BasketLines): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.basket, { borderColor: colors.line }]}>
      <View style={[styles.items, { borderColor: colors.line }]}>
        {items.map(({ name, count, amount }, index) => (
          <View key={index} accessible style={styles.item}>
            <Text>{name}</Text>
            <View style={styles.figures}>
              <Text color="muted">{count}</Text>
              <Text style={styles.amount}>{amount}</Text>
            </View>
          </View>
        ))}
      </View>
      {sums.map((sum) => (
        <Fact key={sum.label} {...sum} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  basket: { paddingVertical: space.sm, borderTopWidth: 1, borderBottomWidth: 1 },
  items: { marginBottom: space.sm, paddingBottom: space.sm, borderBottomWidth: 1 },
  item: { paddingVertical: space.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  amount: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});

import { changeFor, totalOf } from '@qris/core/rules/cart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../ui/Amount';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import type { Basket } from './basketLines';

/** Stays in view while the cashier counts the change out. */
export function ChangeDue({ basket }: { basket: Basket }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const total = totalOf(basket);
  if (typeof basket.tendered !== 'number' || basket.tendered === total) return null;
  return (
    <View accessible style={[styles.box, { backgroundColor: colors.paidWash }]}>
      <Text variant="label" color="paid">
        {t('receipt.changeDue')}
      </Text>
      <Amount value={changeFor(total, basket.tendered)} size="hero" color="paid" />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', paddingVertical: space.md, borderRadius: radius.box },
});

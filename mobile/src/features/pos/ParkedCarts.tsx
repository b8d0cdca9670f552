import type { QrOrder } from '@qris/core/api/qrOrders';
import { totalOf } from '@qris/core/rules/cart';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { cartResumed, type Cart } from '../../store/cartsSlice';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { Amount } from '../../ui/Amount';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textScale';
import { radius, space, useColors, type Tone } from '../../ui/theme';
import { cartText } from './cartText';
import { useDecidingOrder } from './useDecidingOrder';

const NAMES_WIDTH = 160;

type State = QrOrder['status'] | 'cart';

const tones: Record<State, Tone> = {
  cart: 'neutral',
  open: 'waiting',
  paid: 'paid',
  expired: 'failed',
  cancelled: 'failed',
};

export function ParkedCarts(): ReactElement | null {
  const dispatch = useAppDispatch();
  const parked = useAppSelector((state) => state.carts.parked);
  if (parked.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {[...parked]
        .reverse()
        .map((cart) =>
          cart.awaitedOrderId === null ? (
            <Chip key={cart.id} cart={cart} state="cart" onPress={() => dispatch(cartResumed(cart.id))} />
          ) : (
            <CodeChip key={cart.id} cart={cart} orderId={cart.awaitedOrderId} />
          ),
        )}
    </ScrollView>
  );
}

/** It stays once paid, until it is opened, so that the goods get handed over. */
function CodeChip({ cart, orderId }: { cart: Cart; orderId: string }): ReactElement {
  const navigation = useNavigation();
  const state = useDecidingOrder(orderId).data?.status ?? 'open';
  return <Chip cart={cart} state={state} onPress={() => navigation.navigate('SaleQr', { orderId })} />;
}

function Chip({ cart, state, onPress }: { cart: Cart; state: State; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const maxWidth = NAMES_WIDTH * useTextScale();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        { borderColor: colors.outline },
        pressed && { backgroundColor: colors.wash },
      ]}
    >
      <View style={styles.figures}>
        <Amount size="row" value={totalOf(cart)} />
        <Badge tone={tones[state]} label={t(`pos.parked.${state}`)} />
      </View>
      <Text variant="caption" color="muted" numberOfLines={1} style={{ maxWidth }}>
        {cartText(t, cart.items)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.margin, paddingBottom: space.sm },
  chip: { paddingHorizontal: space.md, paddingVertical: space.xs, borderWidth: 1, borderRadius: radius.box },
  figures: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});

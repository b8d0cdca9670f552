import type { SaleItem } from '@qris/core/api/sales';
import { lineTotal, MAX_QUANTITY } from '@qris/core/rules/cart';
import { formatRupiah } from '@qris/core/rules/rupiah';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { quantitySet } from '../../store/cartsSlice';
import { useAppDispatch } from '../../store/store';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useIsTextLarge } from '../../ui/textScale';
import { space, TOUCH_TARGET } from '../../ui/theme';
import { NumberSheet } from './NumberSheet';

export function CartLines({ lines }: { lines: SaleItem[] }): ReactElement {
  const dispatch = useAppDispatch();
  const list = useRef<ScrollView>(null);
  const lineCount = useRef(0);

  function showAnyNewLine(): void {
    if (lines.length > lineCount.current) list.current?.scrollToEnd();
    lineCount.current = lines.length;
  }

  return (
    <ScrollView
      ref={list}
      nestedScrollEnabled
      persistentScrollbar
      onContentSizeChange={showAnyNewLine}
      style={styles.list}
    >
      {lines.map((line, lineIndex) => (
        <CartLine key={lineIndex} line={line} onQuantity={(qty) => dispatch(quantitySet({ lineIndex, qty }))} />
      ))}
    </ScrollView>
  );
}

function CartLine({ line, onQuantity }: { line: SaleItem; onQuantity: (qty: number) => void }): ReactElement {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const isTextLarge = useIsTextLarge();
  const name = line.name || t('pos.typedLine');

  return (
    <View style={styles.line}>
      <View accessible style={styles.words}>
        <Text numberOfLines={isTextLarge ? 2 : 1}>{name}</Text>
        <Text variant="caption" color="muted">
          {formatRupiah(lineTotal(line))}
        </Text>
      </View>
      <IconButton icon={CircleMinus} label={t('pos.fewer', { name })} onPress={() => onQuantity(line.qty - 1)} />
      <Pressable
        role="button"
        aria-label={t('pos.quantityOf', { name, quantity: line.qty })}
        onPress={() => setIsTyping(true)}
        style={({ pressed }) => [styles.quantity, pressed && styles.pressed]}
      >
        <Text variant="figure">{line.qty}</Text>
      </Pressable>
      <IconButton
        icon={CirclePlus}
        label={t('pos.more', { name })}
        onPress={() => onQuantity(Math.min(line.qty + 1, MAX_QUANTITY))}
      />
      {isTyping && (
        <NumberSheet
          title={name}
          format={(quantity) => `× ${quantity}`}
          most={MAX_QUANTITY}
          tooLargeMessage={t('pos.quantityTooLarge', { most: MAX_QUANTITY })}
          confirmLabel={t('pos.setQuantity')}
          zeroLabel={t('pos.removeLine')}
          onConfirm={onQuantity}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginRight: -space.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  quantity: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.5 },
});

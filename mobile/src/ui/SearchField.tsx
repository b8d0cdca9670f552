import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useIsTextLarge } from './textScale';
import { MAX_TEXT_SCALE, radius, space, TOUCH_TARGET, typeScale, useColors } from './theme';

type Props = { label: string; placeholder?: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, placeholder = label, value, onChangeText }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.box, { backgroundColor: colors.wash, borderColor: colors.outline }]}>
      <Icon icon={Search} color="muted" size={20} />
      <TextInput
        aria-label={label}
        placeholder={isTextLarge ? t('common.search') : placeholder}
        placeholderTextColor={colors.muted}
        cursorColor={colors.brand}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        value={value}
        onChangeText={onChangeText}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[styles.input, { color: colors.ink }]}
      />
      {value !== '' && <IconButton icon={X} label={t('products.clearSearch')} onPress={() => onChangeText('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, borderWidth: 1, borderRadius: radius.box },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    fontSize: typeScale.body.fontSize,
  },
});

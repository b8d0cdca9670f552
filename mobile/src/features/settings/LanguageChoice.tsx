import type { Language } from '@qris/core/rules/language';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

/** Each is named in its own language, so that it can be found from the other. */
const choices: { language: Language; name: string }[] = [
  { language: 'id', name: 'Bahasa Indonesia' },
  { language: 'en', name: 'English' },
];

type Props = { value: Language; onChange: (language: Language) => void };

export function LanguageChoice({ value, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup">
      {choices.map(({ language, name }) => (
        <Pressable
          key={language}
          role="radio"
          aria-checked={language === value}
          onPress={() => onChange(language)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <ListRow title={name} trailing={language === value && <Icon icon={Check} color="brand" />} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});

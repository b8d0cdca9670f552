import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET, useColors } from './theme';

type Props = { visible: boolean; title: string; onClose: () => void; children: ReactNode };

/** Lies over the bottom of the screen. A tap outside it, or Android's back button, closes it. */
export function Sheet({ visible, title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable accessible={false} onPress={onClose} style={styles.outside} />
        <View aria-modal style={[styles.sheet, { backgroundColor: colors.paper, paddingBottom: insets.bottom }]}>
          <View style={styles.head}>
            <Text variant="title" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  outside: { flexGrow: 1, minHeight: TOUCH_TARGET },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.box, borderTopRightRadius: radius.box },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.margin },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.margin, paddingBottom: space.lg },
});

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, toneColors, useColors, type Tone } from './theme';

const icons: Record<Tone, LucideIcon> = {
  paid: CircleCheck,
  waiting: TriangleAlert,
  failed: CircleAlert,
  neutral: Info,
};

type Props = { tone: Tone; message: string; action?: Action };

export function Banner({ tone, message, action }: Props): ReactElement {
  const colors = useColors();
  const { text, ground } = toneColors[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[ground] }]}>
      <View style={styles.line}>
        <Icon icon={icons[tone]} color={text} size={22} />
        <Text color={text} role="alert" aria-live="polite" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.sm, padding: space.md, borderRadius: radius.box },
  line: { flexDirection: 'row', gap: space.sm },
  message: { flex: 1 },
});

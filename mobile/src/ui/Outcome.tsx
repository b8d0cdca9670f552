import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from './Amount';
import { Icon } from './Icon';
import { Text } from './Text';
import { space, type Tone } from './theme';

export type OutcomeTone = Exclude<Tone, 'neutral'>;

const icons: Record<OutcomeTone, LucideIcon> = { paid: CircleCheck, waiting: Hourglass, failed: CircleX };

type Props = { tone: OutcomeTone; title: string; amount?: number; message?: string };

/** Where some money stands, in the middle of the room that is left. */
export function Outcome({ tone, title, amount, message }: Props): ReactElement {
  return (
    <View aria-live="polite" style={styles.outcome}>
      <Icon icon={icons[tone]} color={tone} size={56} />
      <Text variant="title" color={tone} role="heading" centered>
        {title}
      </Text>
      {amount !== undefined && <Amount value={amount} color={tone === 'failed' ? 'muted' : 'ink'} />}
      {message !== undefined && <Text centered>{message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
});

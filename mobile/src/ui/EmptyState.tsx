import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { space } from './theme';

type Props = { icon: LucideIcon; title: string; message?: string; action?: Action };

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <Icon icon={icon} color="muted" size={40} />
      <View style={styles.words}>
        <Text variant="heading" centered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="muted" centered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xl },
  words: { gap: space.xs },
});

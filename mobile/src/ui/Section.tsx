import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: space.xs },
});

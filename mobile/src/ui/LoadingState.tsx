import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useColors } from './theme';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator size="large" color={colors.brand} aria-label={t('common.loading')} style={styles.state} />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, padding: space.xxl },
});

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../session/useMember';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { space, TOUCH_TARGET } from '../../ui/theme';
import { useSettled } from '../../ui/useSettled';
import { FilterBar } from '../filters/FilterBar';
import { useFilter } from '../filters/useFilter';
import { NoTransactions } from './NoTransactions';
import { TransactionList } from './TransactionList';

const TYPING_PAUSE_MILLISECONDS = 350;

export function TransactionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMember();
  const filter = useFilter('any');
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim(), TYPING_PAUSE_MILLISECONDS);
  const query = { ...filter.query, search: search === '' ? undefined : search };

  function showAll(): void {
    setTyped('');
    filter.choose({ period: 'any' });
  }

  return (
    <Screen edges={['top']} scrolls={false}>
      <View style={styles.head}>
        <View style={styles.title}>
          <Text variant="title" role="heading">
            {t('history.title')}
          </Text>
          {role === 'owner' && (
            <Button
              variant="plain"
              maxTextScale={1.5}
              label={t('history.reports')}
              onPress={() => navigation.navigate('Reports', filter.choice)}
            />
          )}
        </View>
        <SearchField label={t('history.search')} value={typed} onChangeText={setTyped} />
        <FilterBar filter={filter} allowsAnyDate />
      </View>
      <TransactionList
        key={JSON.stringify(query)}
        query={query}
        today={filter.today}
        whenEmpty={<NoTransactions query={query} onShowAll={showAll} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.xs, paddingHorizontal: space.margin, paddingTop: space.sm },
  title: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.md,
  },
});

import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { useSinglePress } from '../ui/useSinglePress';
import { errorText } from './errorText';
import { LastUpdated } from './LastUpdated';

type Props<Item> = {
  list: UseInfiniteQueryResult<Item[]>;
  /** What to show, if not just the list's own items. */
  items?: Item[];
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  /** Scrolls with the list, above it. */
  head?: ReactNode;
  /** What `head` shows. It is refreshed with the list, and "last updated" is its time. */
  headQuery?: UseQueryResult;
  whenEmpty: ReactElement;
};

/** An endless list, for a `<Screen scrolls={false}>`, with its loading, offline and failed states. */
export function PagedList<Item extends { id: string }>({
  list,
  items = list.data,
  renderItem,
  head,
  headQuery,
  whenEmpty,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const refresh = useSinglePress(() => Promise.all([list.refetch(), headQuery?.refetch()]));
  const whenUnloaded = list.isError ? (
    <ErrorState message={errorText(t, list.error)} onRetry={refresh.press} />
  ) : (
    <LoadingState />
  );

  function loadMore(): void {
    if (list.hasNextPage && !list.isFetching && !list.isError) void list.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, items?.[index - 1])}</View>}
      ListHeaderComponent={
        <View style={styles.head}>
          <LastUpdated query={headQuery ?? list} />
          {head}
        </View>
      }
      ListEmptyComponent={list.data === undefined ? whenUnloaded : whenEmpty}
      ListFooterComponent={list.hasNextPage ? <NextPage list={list} /> : null}
      onEndReached={loadMore}
      onRefresh={refresh.press}
      refreshing={refresh.isRunning}
      // Otherwise a new first item arrives above the top of the screen, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/** Reaching the end loads the next page by itself. This is for when that failed, or a refresh cut it short. */
function NextPage({ list }: { list: UseInfiniteQueryResult<unknown[]> }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.foot}>
      {list.isError && (
        <Text color="muted" centered>
          {errorText(t, list.error)}
        </Text>
      )}
      <Button
        variant="plain"
        label={t('common.showMore')}
        busy={list.isFetching}
        onPress={() => list.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.lg, paddingHorizontal: space.margin, paddingTop: space.sm },
  item: { paddingHorizontal: space.margin },
  foot: { padding: space.lg },
});

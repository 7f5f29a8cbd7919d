import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { GUTTER } from '../../theme';
import { Column } from '../ui';
import { isGone, Loading, QueryPlaceholder, StaleBanner } from './QueryView';

const idOf = (item) => item.id;

function useBottomSpace() {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const clearance = useTabBarClearance();
  const { bottom } = useSafeAreaInsets();
  return isInTab ? clearance : bottom + GUTTER;
}

export function PagedList({
  query,
  items = query.items,
  header,
  empty,
  gone,
  gap = 12,
  hasBanner = true,
  ...listProps
}) {
  const paddingBottom = useBottomSpace();
  const refreshControl = usePullToRefresh(query.refetch);
  useRefetchOnFocus(query);
  const hasData = query.data !== undefined && !isGone(query);
  const shown = isGone(query) ? [] : items;

  function loadMore() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) query.fetchNextPage();
  }

  return (
    <FlatList
      tabIndex={0}
      data={shown}
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <Column>
          {hasBanner && (hasData || shown.length > 0) && <StaleBanner query={query} />}
          {header}
        </Column>
      }
      ListEmptyComponent={hasData ? empty : <QueryPlaceholder query={query} gone={gone} />}
      ListFooterComponent={query.isFetchingNextPage ? <Loading /> : null}
      contentContainerStyle={[styles.content, { gap, paddingBottom }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: GUTTER } });

import { FlashList } from '@shopify/flash-list';
import { t } from '@store-staff/core/language';
import { useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import QueryState from '@/components/molecules/QueryState/QueryState';
import StaleNotice from '@/components/molecules/StaleNotice/StaleNotice';
import { useLanguage } from '@/hooks/language';
import { useLayout } from '@/hooks/scaling';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { colors } from '@/theme';
import { styles } from './styles';

const keyById = (item) => item.id;
// These lists are newest first: keeping the old first row in place would hide a new one above it.
const FOLLOW_DATA = { disabled: true };
// A list opens with one screenful, laid out in one or two passes, and draws ahead once it is scrolled.
const FIRST_BATCH = { initialDrawBatchSize: 8 };
const DRAW_AHEAD_DP = { atFirst: 20, whenScrolled: 400 };

const Footer = ({ query }) => {
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.brand} aria-label={t('Loading more')} style={styles.cell} />;
  }
  return query.isFetchNextPageError ? (
    <Button variant="link" icon="refresh" label={t('Load more')} onPress={() => query.fetchNextPage()} />
  ) : null;
};

/** The list reports its end only once, and a refresh may be under way then, so the wish is kept until rows come. */
const useLoadMore = ({ hasNextPage, fetchStatus, isFetchNextPageError, fetchNextPage }, rowCount) => {
  const [rowCountAtEnd, setRowCountAtEnd] = useState(null);
  if (rowCountAtEnd !== null && (rowCountAtEnd !== rowCount || !hasNextPage)) setRowCountAtEnd(null);
  const isDue = rowCountAtEnd !== null && fetchStatus === 'idle' && !isFetchNextPageError;
  useEffect(() => {
    if (isDue) fetchNextPage();
  }, [isDue, fetchNextPage]);
  return () => hasNextPage && setRowCountAtEnd(rowCount);
};

/** A long list over a query whose data is its items, paged or not. `items` stands in for that data if given. */
const PagedList = ({ query, items = query.data, renderItem, header, empty, singleColumn, ...props }) => {
  const { columns } = useLayout();
  const columnCount = singleColumn ? 1 : columns;
  const pull = usePullToRefresh(() => query.refetch());
  const hasData = query.data !== undefined;
  const isStale = hasData && (query.isError || query.isPaused);
  const loadMore = useLoadMore(query, items?.length);
  const [wasScrolled, setScrolled] = useState(false);
  const renderCell = useCallback(
    (row) => <View style={[styles.cell, columnCount > 1 && styles.gridCell]}>{renderItem(row)}</View>,
    [renderItem, columnCount],
  );

  return (
    <FlashList
      data={items}
      keyExtractor={keyById}
      numColumns={columnCount}
      renderItem={renderCell}
      extraData={useLanguage()}
      overrideProps={FIRST_BATCH}
      drawDistance={wasScrolled ? DRAW_AHEAD_DP.whenScrolled : DRAW_AHEAD_DP.atFirst}
      onScroll={() => setScrolled(true)}
      ListHeaderComponent={
        header || isStale ? (
          <View style={styles.header}>
            {isStale && <StaleNotice query={query} />}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={hasData ? empty : <QueryState query={query} />}
      ListFooterComponent={<Footer query={query} />}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={FOLLOW_DATA}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...pull}
      {...props}
    />
  );
};

export default PagedList;

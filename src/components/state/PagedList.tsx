import { useState, type ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import type { PagesQuery } from '@/api/usePages';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { colors, space } from '@/theme';

import { ErrorState, isRefusal, LoadingState } from './States';

interface Props<Row> {
  query: PagesQuery<Row>;
  /** `previous` lets a row start a section, such as a new day. */
  renderRow: (row: Row, previous: Row | undefined) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the rows, and stays through loading and errors. */
  header?: ReactElement;
  gap?: number;
}

export function PagedList<Row extends { id: string }>(props: Props<Row>): ReactElement {
  const { query, renderRow, empty, header, gap = space.md } = props;
  const { error, refetch, fetchNextPage } = query;
  const rows = isRefusal(error) ? undefined : query.data;
  const [pulled, setPulled] = useState(false);
  useRefreshOnFocus(() => query.isEnabled && refetch());

  function pull(): void {
    setPulled(true);
    void refetch().finally(() => setPulled(false));
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching && !error) void fetchNextPage();
  }

  const noAnswer = error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  const nextPage = error ? <ErrorState error={error} onRetry={fetchNextPage} /> : <LoadingState />;

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => renderRow(item, rows?.[index - 1])}
      ListHeaderComponent={header}
      ListEmptyComponent={rows ? empty : noAnswer}
      ListFooterComponent={rows && query.hasNextPage ? nextPage : null}
      onEndReached={loadMore}
      refreshControl={
        <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={colors.accent} colors={[colors.accent]} />
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xl },
});

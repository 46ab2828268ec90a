import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagesQuery } from '@/api/usePages';
import { RowGroup } from '@/components/Row';
import { ErrorState, LoadingState } from '@/components/state/States';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { space } from '@/theme';

interface Props<Row> {
  title: string;
  query: PagesQuery<Row>;
  children: (rows: Row[]) => ReactNode;
}

/** A titled list inside a screen that scrolls as a whole. */
export function ListSection<Row>({ title, query, children }: Props<Row>): ReactElement {
  const { data, error, refetch } = query;
  useRefreshOnFocus(refetch);
  const noAnswer = error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return (
    <RowGroup title={title}>
      <View style={styles.rows}>{data ? children(data) : noAnswer}</View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm, paddingTop: space.xs },
});

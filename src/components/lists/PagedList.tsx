import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Page } from '../../database/fragments';
import { t } from '../../i18n';
import { COLUMN, GUTTER } from '../../theme';
import { BlankSlate, type BlankSlateProps } from './BlankSlate';
import { Loaded, type QueryState } from './Loaded';
import { Hairline } from './Row';

/** What `PagedList` needs of an infinite query hook's result. */
export interface PagedQuery<Item> extends QueryState<{ pages: Page<Item>[] }> {
  originalArgs?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): unknown;
}

export interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactElement;
  /** Stays in place above the rows: the search box, the chips and the count. */
  controls?: ReactNode;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  /** Shown when there are none at all. */
  none: BlankSlateProps;
  /** Given while a search or a filter narrows the list, so that having no rows reads "No matches". */
  onClear?: (() => void) | false;
}

/** The items read so far. */
export const itemsOf = <Item,>({ data }: Pick<PagedQuery<Item>, 'data'>) =>
  data?.pages.flatMap(page => page.items) ?? [];

/** A long list, read a page at a time, with its loading, failed, empty and no-matches states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, renderRow, controls, header, none, onClear } = props;
  const { data } = query;
  const items = useMemo(() => itemsOf({ data }), [data]);
  // Remounting for the results of new arguments resets the scroll offset and the render window.
  const serializedArgs = JSON.stringify(query.originalArgs);
  const [listKey, setListKey] = useState(serializedArgs);
  if (!query.isFetching && listKey !== serializedArgs) setListKey(serializedArgs);

  const empty: BlankSlateProps = onClear
    ? {
        icon: 'magnify',
        title: t('common.noMatches.title'),
        body: t('common.noMatches.body'),
        action: { title: t('common.clear'), kind: 'secondary', onPress: onClear },
      }
    : none;

  return (
    <>
      {!!controls && <View style={styles.controls}>{controls}</View>}
      <Loaded query={query}>
        {() => (
          <FlatList
            key={listKey}
            data={items}
            renderItem={({ item }) => renderRow(item)}
            ItemSeparatorComponent={Hairline}
            ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
            ListEmptyComponent={<BlankSlate {...empty} />}
            onEndReached={() =>
              void (query.hasNextPage && !query.isFetching && query.fetchNextPage())
            }
            onEndReachedThreshold={1}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.rows}
          />
        )}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { ...COLUMN, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4 },
  header: { gap: 12, paddingVertical: 4 },
  rows: { ...COLUMN, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});

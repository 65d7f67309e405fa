import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { RADIUS, themedStyles } from '../../theme';
import { ScrollBody } from '../ScrollBody';
import { BlankSlate } from './BlankSlate';

/** What `Loaded` needs of a query hook's result. */
export interface QueryState<Data> {
  data?: Data | null;
  isError: boolean;
  refetch(): unknown;
}

interface LoadedProps<Data> {
  query: QueryState<Data>;
  /** For a section inside a body, which already has its gutters. */
  inline?: boolean;
  children: (data: Data) => ReactNode;
}

/** The one way to show a read: a skeleton, a failure with Retry, a missing record, or its data. */
export function Loaded<Data>({ query, inline, children }: LoadedProps<Data>) {
  const { data, isError } = query;
  if (!isError && data !== undefined && data !== null) return children(data);

  const state = isError ? (
    <BlankSlate
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed.title')}
      body={t('common.loadFailed.body')}
      action={{ title: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
    />
  ) : data === null ? (
    <BlankSlate
      icon="file-question-outline"
      title={t('common.missing.title')}
      body={t('common.missing.body')}
    />
  ) : (
    <Skeleton rowCount={inline ? 1 : 4} />
  );
  return inline ? state : <ScrollBody>{state}</ScrollBody>;
}

function Skeleton({ rowCount }: { rowCount: number }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.skeletonRow} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  skeleton: { gap: 8, paddingVertical: 4 },
  skeletonRow: { height: 56, borderRadius: RADIUS.card, backgroundColor: colors.panel },
}));

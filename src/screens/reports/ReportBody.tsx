import { useState, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Hairline, Rows } from '../../components/lists/Row';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { COLUMN, GUTTER } from '../../theme';

const ROWS_WHEN_FOLDED = 5;

/** A titled run of rows, each drawn only once it is scrolled near. */
export interface RowGroup {
  title: string;
  rows: (() => ReactElement)[];
  /** Said when there are no rows. Without it, the group is then left out. */
  none?: string;
}

export const rowsOf = <Item,>(items: readonly Item[], draw: (item: Item) => ReactElement) =>
  items.map(item => () => draw(item));

/** A report's summary, then its groups of rows. All but the last start folded, so that each is in reach. */
export function ReportBody({ groups, children }: { groups: RowGroup[]; children: ReactNode }) {
  const [unfolded, setUnfolded] = useState<Record<string, boolean>>({});
  const sections = groups
    .filter(({ rows, none }) => rows.length > 0 || none)
    .map(({ title, rows, none }, index, shown) => {
      const folds = index < shown.length - 1 && rows.length > 2 * ROWS_WHEN_FOLDED;
      const folded = folds && !unfolded[title];
      return {
        key: title,
        none: rows.length === 0 ? none : undefined,
        data: folded ? rows.slice(0, ROWS_WHEN_FOLDED) : rows,
        action: folds && {
          title: folded ? t('common.viewAllCount', { count: rows.length }) : t('reports.showFewer'),
          onPress: () => setUnfolded({ ...unfolded, [title]: folded }),
        },
      };
    });

  return (
    <SectionList
      sections={sections}
      renderItem={({ item: draw }) => draw()}
      renderSectionHeader={({ section }) => (
        <View style={styles.heading}>
          <Section title={section.key} action={section.action}>
            <Rows empty={section.none}>{null}</Rows>
          </Section>
        </View>
      )}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={<View style={styles.summary}>{children}</View>}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  summary: { gap: 12, paddingTop: 4 },
  heading: { paddingTop: 12 },
});

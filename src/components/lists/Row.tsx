import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface RowProps {
  title: string;
  detail?: string | null;
  /** An `IconDisc` or a `CylinderGlyph`. */
  leading?: ReactNode;
  /** Sit beside the title. */
  badges?: ReactNode;
  /** A figure, a badge, or one above the other. */
  trailing?: ReactNode;
  /** Runs the row's width below the rest, as a `LevelBar` does. */
  children?: ReactNode;
  /** By default a row that can be pressed has a chevron, unless something else trails it. */
  chevron?: boolean;
  struck?: boolean;
  onPress?: () => unknown;
}

export function Row({
  title,
  detail,
  leading,
  badges,
  trailing,
  children,
  struck,
  onPress,
  ...props
}: RowProps) {
  const styles = useStyles();
  const { chevron = !!onPress && !trailing } = props;
  const content = (
    <>
      <View style={styles.line}>
        {leading}
        <View style={styles.words}>
          <View style={styles.titleLine}>
            <Text
              variant="strong"
              color={struck ? 'muted' : 'text'}
              struck={struck}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            {badges}
          </View>
          {!!detail && (
            <Text variant="note" color="muted" numberOfLines={3}>
              {detail}
            </Text>
          )}
        </View>
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
        {chevron && <Icon name="chevron-right" color="muted" />}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

export function Hairline() {
  return <View style={useStyles().hairline} />;
}

/** A few rows with hairlines between them, or the `empty` sentence when there are none. */
export function Rows({ children, empty }: { children: ReactNode; empty?: string }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
      {rows.length === 0 && !!empty && (
        <Text variant="note" color="muted" style={styles.empty}>
          {empty}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: { justifyContent: 'center', gap: 8, minHeight: 56, paddingVertical: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  trailing: { alignItems: 'flex-end', gap: 1, maxWidth: '50%' },
  hairline: { height: 1, backgroundColor: colors.hairline },
  empty: { paddingTop: 4, paddingBottom: 8 },
}));

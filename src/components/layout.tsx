import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, RADIUS, themedStyles } from '../theme';

type Parent = { children?: ReactNode };

/** Its children one above another, with the usual gap. */
export function Stack({ children, tight }: Parent & { tight?: boolean }) {
  return <View style={tight ? styles.tightStack : styles.stack}>{children}</View>;
}

/** Equal-width columns that stack when narrower than `least`, multiplied by the font scale. */
export function Split({ children, least = 110 }: Parent & { least?: number }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = least * Math.min(fontScale, MAX_FONT_SCALE.default);
  return (
    <View style={styles.split}>
      {Children.map(
        children,
        child => child && <View style={[styles.share, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

/** Its children in a line that wraps, as badges and chips go. */
export function Wrap({ children }: Parent) {
  return <View style={styles.wrap}>{children}</View>;
}

/** `flush` is for rows, which bring their own space above and below. */
export function Card({ children, flush }: Parent & { flush?: boolean }) {
  const { card } = useCardStyles();
  return <View style={[card, !flush && styles.padded]}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  tightStack: { gap: 6 },
  split: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 12 },
  share: { flexGrow: 1, flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 4 },
  padded: { paddingVertical: 16, gap: 12 },
});

const useCardStyles = themedStyles(colors => ({
  card: {
    paddingHorizontal: 16,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));

import { View } from 'react-native';
import { themedStyles } from '../../theme';

/** A share of the largest in its list, from 0 to 1. The figure beside it carries the meaning. */
export function LevelBar({ share, color }: { share: number; color: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {share > 0 && (
        <View
          style={[styles.fill, { width: `${Math.min(share, 1) * 100}%`, backgroundColor: color }]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.field },
  fill: { height: 8, minWidth: 8, borderRadius: 4 },
}));

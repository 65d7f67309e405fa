import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GUTTER, RADIUS, themedStyles, TOUCH_TARGET } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

interface ChipProps {
  title: string;
  /** What a screen reader calls it, where the title does not say what a press does. */
  label?: string;
  selected?: boolean;
  icon?: IconName;
  onPress: () => unknown;
}

export function Chip({ title, label = title, selected, icon, onPress }: ChipProps) {
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'text';
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="noteStrong" color={ink} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {icon && <Icon name={icon} size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

/** Chips in one line that scrolls sideways, out to the screen's edges. */
export function ChipBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET, maxWidth: 260 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  title: { flexShrink: 1 },
  bar: { flexGrow: 0, marginHorizontal: -GUTTER },
  barContent: { gap: 8, paddingHorizontal: GUTTER },
}));

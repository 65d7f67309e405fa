import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { showToast } from '../toast';

export interface PressProps {
  onPress: () => unknown;
  /** Why the action cannot apply now. It stays in place, dimmed, and says this when pressed. */
  unavailable?: string | false | null;
}

interface TouchableProps extends PressProps, Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed. */
export function Touchable({ onPress, unavailable, style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      accessibilityHint={unavailable || undefined}
      onPress={() => void (unavailable ? showToast('why', unavailable) : onPress())}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { COLUMN, GUTTER, RADIUS, themedStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// Clears a screen's pinned buttons, so that the next press is never blocked.
const ABOVE_FOOTER = 92;
const READING_MS_PER_CHARACTER = 50;

/** `done` confirms a save. `why` explains something that did not happen. */
export function showToast(type: 'done' | 'why', text: string): void {
  Toast.show({ type, text1: text, visibilityTime: 1500 + text.length * READING_MS_PER_CHARACTER });
  AccessibilityInfo.announceForAccessibility(text);
}

export const hideToast = () => Toast.hide();

function Message({ icon, text }: { icon: IconName; text?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View role="status" style={styles.message}>
        <Icon name={icon} size={20} color="background" />
        <Text variant="label" color="background" style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const MESSAGES: ToastConfig = {
  done: ({ text1, isVisible }) => isVisible && <Message icon="check-circle-outline" text={text1} />,
  why: ({ text1, isVisible }) => isVisible && <Message icon="information-outline" text={text1} />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      type="done"
      position="bottom"
      bottomOffset={bottom + ABOVE_FOOTER}
      avoidKeyboard={false}
      swipeable={false}
      config={MESSAGES}
    />
  );
}

const useStyles = themedStyles(colors => ({
  column: { ...COLUMN, paddingHorizontal: GUTTER, pointerEvents: 'none' },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
  },
  text: { flex: 1 },
}));

import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Pressable, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { t } from '../../i18n';
import { COLUMN, GUTTER, MAX_FONT_SCALE, RADIUS, themedStyles } from '../../theme';
import { GlyphButton } from '../buttons/GlyphButton';
import { Footer, SafeFrame } from '../SafeFrame';
import { Text } from '../Text';

const ENTRANCE = {
  toValue: 1,
  duration: 200,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: true,
};
const RISE = { inputRange: [0, 1], outputRange: [32, 0] };

interface SheetFrameProps {
  title: string;
  /** Called for the close button, the backdrop and the phone's back button. */
  onDismiss: () => unknown;
  footer?: ReactNode;
  /** Takes the full height whatever it holds, so that a list does not jump as it is searched. */
  tall?: boolean;
  /** A `ScrollBody` or a `PagedList`. */
  children: ReactNode;
}

export function Sheet({ title, onDismiss, footer, tall, children }: SheetFrameProps) {
  const styles = useStyles();
  const [entered] = useState(() => new Animated.Value(0));
  const [isEntering, setEntering] = useState(true);
  useEffect(() => {
    const entrance = Animated.timing(entered, ENTRANCE);
    entrance.start(() => setEntering(false));
    return () => entrance.stop();
  }, [entered]);
  // A sheet is not a native modal, so screen readers do not announce it.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  useBackButton(() => onDismiss());

  return (
    <>
      <Animated.View style={[styles.backdrop, { opacity: entered }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          // The second tap of a double tap lands here, and must not dismiss the sheet.
          disabled={isEntering}
          onPress={() => void onDismiss()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <SafeFrame>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => void onDismiss()}
          style={[
            styles.sheet,
            tall && styles.tall,
            { transform: [{ translateY: entered.interpolate(RISE) }] },
          ]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="title"
              color="primary"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
              style={styles.title}
            >
              {title}
            </Text>
            <GlyphButton
              icon="close"
              color="muted"
              edge="end"
              label={t('common.close')}
              onPress={onDismiss}
            />
          </View>
          <View style={tall ? styles.tall : styles.body}>{children}</View>
          <Footer>{footer}</Footer>
        </Animated.View>
      </SafeFrame>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    marginTop: 28,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  tall: { flex: 1 },
  body: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 14,
    paddingBottom: 4,
  },
  title: { flex: 1 },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { useAppNavigation } from '../routes';
import { COLUMN, GUTTER, MAX_FONT_SCALE, themedStyles } from '../theme';
import { GlyphButton } from './buttons/GlyphButton';
import { Footer, SafeFrame } from './SafeFrame';
import { Text } from './Text';

export interface ScreenFrameProps {
  title?: string;
  /** Sits at the end of the title's line: a compact Add, or icon buttons. */
  action?: ReactNode;
  /** Takes the place of the back button, title and action. */
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A `ScrollBody` or a `PagedList`. */
  children: ReactNode;
}

export function Screen({ title, action, header, footer, children }: ScreenFrameProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.screen}>
      <SafeFrame>
        <View style={styles.header}>
          {header ?? (
            <>
              <GlyphButton
                icon="arrow-left"
                label={t('common.back')}
                edge="start"
                onPress={() => navigation.goBack()}
              />
              <Text
                role="heading"
                variant="title"
                color="primary"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                style={styles.title}
              >
                {title}
              </Text>
              {action}
            </>
          )}
        </View>
        <View style={styles.body}>{children}</View>
        <Footer>{footer}</Footer>
      </SafeFrame>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 72,
    paddingHorizontal: GUTTER,
    paddingTop: 14,
    paddingBottom: 10,
  },
  title: { flex: 1, marginRight: 8 },
  body: { flex: 1 },
}));

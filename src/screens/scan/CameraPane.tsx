import { ThemeProvider } from '@rneui/themed';
import { useState, type ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { GlyphButton } from '../../components/buttons/GlyphButton';
import { BlankSlate } from '../../components/lists/BlankSlate';
import { SafeFrame } from '../../components/SafeFrame';
import { Text } from '../../components/Text';
import { useIsForeground } from '../../hooks/useIsForeground';
import { usePlatform } from '../../hooks/usePlatform';
import { t } from '../../i18n';
import type { CameraState } from '../../platform';
import { COLUMN, GUTTER, MAX_FONT_SCALE, RADIUS, THEMES } from '../../theme';
import { DARK } from '../../theme/palette';

const CORNERS =
  'M3 48V23A20 20 0 0 1 23 3h25M232 3h25a20 20 0 0 1 20 20v25M277 152v25a20 20 0 0 1-20 20h-25M48 197H23a20 20 0 0 1-20-20v-25';

// In a shorter window, the error state's icon would push its button behind the panel.
const MIN_WINDOW_HEIGHT_FOR_ICON = 740;

interface CameraPaneProps {
  title: string;
  /** What to point the camera at. */
  aim: string;
  /** The camera runs only while the pane is in front. */
  inFront: boolean;
  onSight: (code: string) => void;
  onClose: () => void;
  /** The panel at the foot. */
  children: ReactNode;
}

/** The camera's picture across the whole screen, with its controls or the reason that it is dark. */
export function CameraPane({ title, aim, inFront, onSight, onClose, children }: CameraPaneProps) {
  const { Viewfinder, openSettings } = usePlatform().scanner;
  const [camera, setCamera] = useState<CameraState>();
  const [torch, setTorch] = useState(false);
  const showsIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  const active = useIsForeground() && inFront;
  const trouble = camera?.status === 'ready' ? undefined : camera?.status;

  return (
    <View style={styles.pane}>
      {inFront && <StatusBar barStyle="light-content" />}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Glow />
        <Viewfinder
          active={active}
          torch={torch && active}
          onState={setCamera}
          onCode={code => active && onSight(code)}
        />
      </View>
      <SafeFrame>
        <ThemeProvider theme={THEMES.dark}>
          <View style={styles.header}>
            <View style={styles.shade}>
              <GlyphButton icon="close" color="text" label={t('common.close')} onPress={onClose} />
              <Text
                role="heading"
                variant="title"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                style={styles.title}
              >
                {title}
              </Text>
            </View>
            {camera?.status === 'ready' && camera.hasTorch && (
              <View style={styles.shade}>
                <GlyphButton
                  icon={torch ? 'flashlight-off' : 'flashlight'}
                  color={torch ? 'warning' : 'text'}
                  label={t(torch ? 'scan.torchOff' : 'scan.torchOn')}
                  onPress={() => setTorch(!torch)}
                />
              </View>
            )}
          </View>
          <ScrollView style={styles.middle} contentContainerStyle={styles.centred}>
            {trouble ? (
              <BlankSlate
                icon={showsIcon ? 'camera-off-outline' : undefined}
                title={t(`scan.${trouble}.title`)}
                body={t(`scan.${trouble}.body`)}
                action={
                  trouble === 'denied'
                    ? { title: t('scan.denied.action'), onPress: openSettings }
                    : undefined
                }
              />
            ) : (
              <>
                <Svg
                  aria-hidden
                  width={280}
                  height={200}
                  fill="none"
                  stroke={DARK.primary}
                  strokeLinecap="round"
                >
                  <Path d={CORNERS} strokeWidth={4} />
                  <Path d="M30 100h220" strokeWidth={2} />
                </Svg>
                <View style={[styles.shade, styles.aim]}>
                  <Text align="center" style={styles.aimText}>
                    {aim}
                  </Text>
                </View>
              </>
            )}
          </ScrollView>
        </ThemeProvider>
        {children}
      </SafeFrame>
    </View>
  );
}

function Glow() {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="glow" cx="50%" cy="40%" r="60%">
          <Stop offset="0" stopColor={DARK.hairline} />
          <Stop offset="1" stopColor={DARK.background} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#glow)" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: DARK.background },
  header: {
    ...COLUMN,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 10,
    paddingTop: 16,
  },
  // Keeps words legible over a sunlit roof.
  shade: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    borderRadius: RADIUS.chip + 2,
    backgroundColor: `${DARK.background}B3`,
  },
  title: { flexShrink: 1, marginLeft: 4, marginRight: 18 },
  middle: { flex: 1 },
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
  },
  aim: { marginVertical: 16, paddingHorizontal: 14, paddingVertical: 6 },
  aimText: { flexShrink: 1 },
});

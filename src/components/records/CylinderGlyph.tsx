import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';
import { gasColor, RECOVERY_SHOULDER, useColors } from '../../theme';

const WIDTH = 60;
const HEIGHT = 100;
const BODY_TOP = 19;
const BODY_BOTTOM = 97;
const SHOULDER_BOTTOM = 32;
const BODY =
  'M20 19h20a17 17 0 0 1 17 17v46a15 15 0 0 1-15 15h-24a15 15 0 0 1-15-15v-46a17 17 0 0 1 17-17z';
const COLLAR_AND_VALVE = 'M16 19v-11a5 5 0 0 1 5-5h18a5 5 0 0 1 5 5v11M25 11h10M30 11v8';

const band = (top: number, bottom: number) => `M0 ${top}H${WIDTH}V${bottom}H0z`;

interface CylinderGlyphProps {
  refrigerantId: string;
  /** From 0 to 1. */
  level: number;
  /** Recovery cylinders have a yellow shoulder, as they do on the truck. */
  recovery?: boolean;
  height?: number;
}

/** The app's signature: a cylinder filled to its level in its gas's colour. */
export const CylinderGlyph = memo(function CylinderGlyph({
  refrigerantId,
  level,
  recovery,
  height = 44,
}: CylinderGlyphProps) {
  const colors = useColors();
  const bodyId = useId();
  const clipPath = `url(#${bodyId})`;
  const brim = recovery ? SHOULDER_BOTTOM : BODY_TOP;
  const surface = BODY_BOTTOM - level * (BODY_BOTTOM - brim);
  return (
    <View aria-hidden>
      <Svg width={(height * WIDTH) / HEIGHT} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <ClipPath id={bodyId}>
            <Path d={BODY} />
          </ClipPath>
        </Defs>
        <Path d={BODY} fill={colors.field} />
        <Path d={band(surface, BODY_BOTTOM)} fill={gasColor(refrigerantId)} clipPath={clipPath} />
        {recovery && (
          <Path d={band(BODY_TOP, SHOULDER_BOTTOM)} fill={RECOVERY_SHOULDER} clipPath={clipPath} />
        )}
        <Path
          d={BODY + COLLAR_AND_VALVE}
          fill="none"
          stroke={colors.primary}
          strokeWidth={height < 64 ? 3 : 2.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';
import { gasColor, RECOVERY_SHOULDER, useColors } from '../../theme';
import { BODY, gasBand, HEIGHT, OUTLINE, SHOULDER_BAND, WIDTH } from './cylinderShape';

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
  return (
    <View aria-hidden>
      <Svg width={(height * WIDTH) / HEIGHT} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <ClipPath id={bodyId}>
            <Path d={BODY} />
          </ClipPath>
        </Defs>
        <Path d={BODY} fill={colors.field} />
        <Path d={gasBand(level, recovery)} fill={gasColor(refrigerantId)} clipPath={clipPath} />
        {recovery && <Path d={SHOULDER_BAND} fill={RECOVERY_SHOULDER} clipPath={clipPath} />}
        <Path
          d={OUTLINE}
          fill="none"
          stroke={colors.primary}
          strokeWidth={height < 64 ? 3 : 2.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

import type { TextStyle, ViewStyle } from 'react-native';

export const GUTTER = 20;
export const RADIUS = { control: 10, card: 14, sheet: 20, chip: 20 };
export const CONTROL_HEIGHT = 52;
/** Nothing that can be pressed is smaller. */
export const TOUCH_TARGET = 44;

/** Limits on the system font scale, which reaches 3.5 on iOS. `compact` is for fixed-width areas. */
export const MAX_FONT_SCALE = { default: 2, compact: 1.3 };

/** Centres content on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } satisfies ViewStyle;

// Each file's own name, which Android and iOS both find without a font weight.
const DISPLAY = 'Manrope-Bold';
const REGULAR = 'Inter-Regular';
const SEMIBOLD = 'Inter-SemiBold';

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});
const digits = (fontSize: number, lineHeight: number): TextStyle & { fontSize: number } => ({
  ...face(DISPLAY, fontSize, lineHeight),
  fontVariant: ['tabular-nums'],
});

export const TYPE = {
  hero: digits(38, 46),
  brand: face(DISPLAY, 26, 34),
  title: face(DISPLAY, 20, 27),
  section: face(DISPLAY, 15, 21),
  stat: digits(19, 26),
  figure: digits(17, 23),
  smallFigure: digits(15, 21),
  strong: face(SEMIBOLD, 15, 21),
  body: face(REGULAR, 15, 22),
  label: face(SEMIBOLD, 14, 19),
  note: face(REGULAR, 13, 18),
  noteStrong: face(SEMIBOLD, 13, 18),
  badge: face(SEMIBOLD, 12, 16),
  caption: { ...face(SEMIBOLD, 11, 15), letterSpacing: 0.2, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

/** Without a line height, which would push typed text off centre on iOS. */
export const INPUT_TYPE = {
  text: { fontFamily: REGULAR, fontSize: 16 },
  figure: { fontFamily: DISPLAY, fontSize: 22, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

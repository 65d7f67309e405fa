export const LIGHT = {
  primary: '#0B4F5C',
  onPrimary: '#FFFFFF',
  tint: '#E4EEEF',
  background: '#FBFAF8',
  surface: '#FFFFFF',
  field: '#EFEDE8',
  panel: '#F2F4F4',
  hairline: '#E1E5E6',
  selected: '#FFFFFF',
  selectedBorder: '#FFFFFF',
  text: '#1A1F21',
  muted: '#566266',
  danger: '#B3261E',
  dangerTint: '#FCEBE9',
  warning: '#8A5300',
  warningTint: '#FFF2D6',
  success: '#1B6B4A',
  successTint: '#E3F3EB',
  scrim: '#10141580',
};

export type Palette = typeof LIGHT;
export type ColorName = keyof Palette;

export const COLOR_NAMES = Object.keys(LIGHT) as ColorName[];

export const DARK: Palette = {
  primary: '#7FD1DE',
  onPrimary: '#06282F',
  tint: '#17333A',
  background: '#101415',
  surface: '#1A2022',
  field: '#242B2E',
  panel: '#1A2022',
  hairline: '#2F383B',
  selected: '#27505A',
  selectedBorder: '#7FD1DE',
  text: '#EAEEEF',
  muted: '#A3B0B4',
  danger: '#FFB4AB',
  dangerTint: '#42201D',
  warning: '#F5C56B',
  warningTint: '#3A2D10',
  success: '#86D9B0',
  successTint: '#15352A',
  scrim: '#000000A6',
};

/** An ink and the ground that it is legible on: for badges, notices and row icons. */
export const TONES = {
  info: { ink: 'primary', ground: 'tint' },
  neutral: { ink: 'muted', ground: 'field' },
  success: { ink: 'success', ground: 'successTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  danger: { ink: 'danger', ground: 'dangerTint' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof TONES;

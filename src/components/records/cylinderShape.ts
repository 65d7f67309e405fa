// The cylinder's outline, which the glyph and the app's icons share.
export const WIDTH = 60;
export const HEIGHT = 100;

const BODY_TOP = 19;
const BODY_BOTTOM = 97;
const SHOULDER_BOTTOM = 32;

export const BODY =
  'M20 19h20a17 17 0 0 1 17 17v46a15 15 0 0 1-15 15h-24a15 15 0 0 1-15-15v-46a17 17 0 0 1 17-17z';
const COLLAR_AND_VALVE = 'M16 19v-11a5 5 0 0 1 5-5h18a5 5 0 0 1 5 5v11M25 11h10M30 11v8';
export const OUTLINE = BODY + COLLAR_AND_VALVE;

// Bands span the full width, and are clipped to the body.
const band = (top: number, bottom: number) => `M0 ${top}H${WIDTH}V${bottom}H0z`;

export const SHOULDER_BAND = band(BODY_TOP, SHOULDER_BOTTOM);

/** `level` is from 0 to 1. A recovery cylinder is full at its shoulder. */
export function gasBand(level: number, recovery?: boolean): string {
  const brim = recovery ? SHOULDER_BOTTOM : BODY_TOP;
  return band(BODY_BOTTOM - level * (BODY_BOTTOM - brim), BODY_BOTTOM);
}

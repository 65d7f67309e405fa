import { themedStyles, TONES } from '../theme';

/** Each tone's background, as a style. */
export const useGrounds = themedStyles(colors =>
  Object.fromEntries(
    Object.entries(TONES).map(([tone, { ground }]) => [tone, { backgroundColor: colors[ground] }]),
  ),
);

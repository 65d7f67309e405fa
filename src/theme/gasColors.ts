const GAS_COLORS: Record<string, string> = {
  r410a: '#E58FA8',
  r22: '#7CC49A',
  r134a: '#7DBCE6',
  r404a: '#F0A058',
  r454b: '#A99BE0',
  r448a: '#5C93D6',
  mixed: '#A7AFB2',
};

const SPARE_COLORS = [
  '#C79A72',
  '#62BFBD',
  '#B5BE62',
  '#CF8FD0',
  '#E0857A',
  '#8FA3C9',
  '#D6B37F',
] as const;

export const RECOVERY_SHOULDER = '#F2C94C';

/** A gas keeps its colour on every phone, since the colour follows from its id. */
export function gasColor(refrigerantId: string): string {
  const sum = [...refrigerantId].reduce(
    (total, letter, index) => total + letter.charCodeAt(0) * (index + 1),
    0,
  );
  return GAS_COLORS[refrigerantId] ?? SPARE_COLORS[sum % SPARE_COLORS.length] ?? SPARE_COLORS[0];
}

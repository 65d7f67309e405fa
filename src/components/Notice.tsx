import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES, type Tone } from '../theme';
import { useGrounds } from './grounds';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  info: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-octagon-outline',
};

/** A sentence that needs reading. Its children are the ways out, as text buttons. */
export function Notice({
  text,
  tone = 'info',
  children,
}: {
  text: string;
  tone?: Tone;
  children?: ReactNode;
}) {
  const grounds = useGrounds();
  const { ink } = TONES[tone];
  return (
    <View style={[styles.band, styles.notice, grounds[tone]]}>
      <Icon name={ICONS[tone]} size={18} color={ink} />
      <View style={styles.body}>
        <Text
          variant="note"
          color={ink}
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
        >
          {text}
        </Text>
        <View style={styles.ways}>{children}</View>
      </View>
    </View>
  );
}

/** What a form's figures come to, as they are typed: "3.50 lb charged", "21.50 lb will be left". */
export function LiveResult({
  result,
  detail,
  tone = 'info',
}: {
  result: string;
  detail?: string;
  tone?: Tone;
}) {
  const grounds = useGrounds();
  const { ink } = TONES[tone];
  return (
    <View role="status" aria-live="polite" style={[styles.band, styles.result, grounds[tone]]}>
      <Text variant="label" color={ink}>
        {result}
      </Text>
      {detail !== undefined && (
        <Text variant="note" color={ink}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.control,
  },
  notice: { gap: 10 },
  body: { flex: 1 },
  // The buttons' touch areas take the place of the band's padding below them.
  ways: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, minHeight: 12, marginBottom: -12 },
  result: {
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});

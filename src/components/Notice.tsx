import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, themedStyles, TONES, type Tone } from '../theme';
import { TextButton, type TextButtonProps } from './buttons/TextButton';
import { useGrounds } from './grounds';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ACTION_GAP = 8;

const ICONS: Record<Tone, IconName> = {
  info: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-octagon-outline',
};

/** An inline message. `children` are its `NoticeAction` buttons. */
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
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

export function NoticeAction(props: TextButtonProps) {
  return <TextButton {...props} style={useActionStyles().action} />;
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: ACTION_GAP },
  result: {
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});

const useActionStyles = themedStyles(colors => ({
  action: {
    flexGrow: 1,
    justifyContent: 'center',
    // A margin instead of `rowGap`, so that a notice without actions gains no height.
    marginTop: ACTION_GAP,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme';
import { Button, type ButtonProps } from '../buttons/Button';
import { IconDisc, type IconName } from '../Icon';
import { Text } from '../Text';

export interface BlankSlateProps {
  title: string;
  body: string;
  icon?: IconName;
  tone?: Tone;
  /** A drawing, in place of the icon. */
  picture?: ReactNode;
  /** What helps. */
  action?: ButtonProps;
}

export function BlankSlate({ title, body, icon, tone, picture, action }: BlankSlateProps) {
  return (
    <View style={styles.state}>
      <View style={styles.picture}>
        {picture ?? (icon && <IconDisc large name={icon} tone={tone} />)}
      </View>
      <Text role="heading" variant="title" color="primary" align="center">
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.body}>
        {body}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 6, paddingVertical: 32 },
  picture: { marginBottom: 8 },
  body: { maxWidth: 320 },
  action: { minWidth: 180, marginTop: 12 },
});

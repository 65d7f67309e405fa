import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { INPUT_TYPE } from '../../theme';
import type { Option } from '../buttons/Segmented';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useBoxStyles } from './InputBox';

export interface DropdownProps {
  label: string;
  options: readonly Option[];
  value: string;
  invalid: boolean;
  onChange: (value: string) => void;
}

interface PickBoxProps {
  text?: string;
  /** Nothing is chosen yet, and the text is a prompt. */
  blank: boolean;
  icon: IconName;
  invalid: boolean;
  leading?: ReactNode;
}

/** What a field that is picked, not typed, looks like. Its control carries the name and the role. */
export function PickBox({ text, blank, icon, invalid, leading }: PickBoxProps) {
  const box = useBoxStyles();
  return (
    <View aria-hidden style={[box.box, invalid && box.invalid]}>
      {leading}
      <Text color={blank ? 'muted' : 'text'} numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      <Icon name={icon} color="muted" />
    </View>
  );
}

const styles = StyleSheet.create({ text: { ...INPUT_TYPE.text, flex: 1 } });

import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT } from '../../theme';
import type { Option } from '../buttons/Segmented';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../Icon';
import { Rows } from '../lists/Row';
import { ScrollBody } from '../ScrollBody';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { useOpenSheet, type SheetProps } from './SheetHost';

interface Choice<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
}

function OptionSheet<Value extends string>({
  title,
  options,
  value,
  close,
}: Choice<Value> & SheetProps<Value>) {
  return (
    <Sheet title={title} onDismiss={close}>
      <ScrollBody>
        <View role="radiogroup" aria-label={title}>
          <Rows>
            {options.map(option => {
              const checked = option.value === value;
              return (
                <Touchable
                  key={option.value}
                  role="radio"
                  aria-label={option.label}
                  aria-checked={checked}
                  onPress={() => close(option.value)}
                  style={styles.option}
                >
                  <Text
                    variant={checked ? 'strong' : 'body'}
                    color={checked ? 'primary' : 'text'}
                    style={styles.label}
                  >
                    {option.label}
                  </Text>
                  {checked && <Icon name="check" />}
                </Touchable>
              );
            })}
          </Rows>
        </View>
      </ScrollBody>
    </Sheet>
  );
}

/** Asks for one of a short list, as filters and sorts do. */
export function useChoose() {
  const openSheet = useOpenSheet();
  return <Value extends string>(choice: Choice<Value>): Promise<Value | undefined> =>
    openSheet(OptionSheet<Value>, choice);
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 8,
  },
  label: { flex: 1 },
});

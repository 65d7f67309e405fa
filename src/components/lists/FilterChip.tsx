import { t } from '../../i18n';
import { Chip } from '../buttons/Chip';
import type { Option } from '../buttons/Segmented';
import { useChoose } from '../sheets/OptionSheet';

interface FilterChipProps<Value extends string> {
  name: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

const ANY = '';

/** Shows a filter's name, or its value once set. A press offers its values, and Any to clear it. */
export function FilterChip<Value extends string>({
  name,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const choose = useChoose();
  const chosen = options.find(option => option.value === value);

  async function pick() {
    const picked = await choose<Value | typeof ANY>({
      title: name,
      options: [{ value: ANY, label: t('common.any') }, ...options],
      value: value ?? ANY,
    });
    if (picked !== undefined) onChange(picked === ANY ? undefined : picked);
  }

  return (
    <Chip
      title={chosen?.label ?? name}
      label={chosen ? `${name}: ${chosen.label}` : name}
      selected={!!chosen}
      icon="chevron-down"
      onPress={pick}
    />
  );
}

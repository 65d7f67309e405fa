import type { ReactNode } from 'react';
import { TEXT_LIMITS } from '../../domain/text';
import { t } from '../../i18n';
import { GlyphButton } from '../buttons/GlyphButton';
import { InputBox } from '../forms/InputBox';
import { Icon } from '../Icon';

interface SearchBoxProps {
  /** Says what can be searched for, and is the box's name too. */
  placeholder: string;
  value: string;
  onChange: (search: string) => void;
  /** An icon button at the end while the box is blank, such as Scan. */
  action?: ReactNode;
}

export function SearchBox({ placeholder, value, onChange, action }: SearchBoxProps) {
  const clear = (
    <GlyphButton
      icon="close"
      color="muted"
      edge="end"
      label={t('common.clearSearch')}
      onPress={() => onChange('')}
    />
  );
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      maxLength={TEXT_LIMITS.tag}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="magnify" color="muted" />}
      after={value === '' ? action : clear}
    />
  );
}

import { t } from '../../i18n';
import { GlyphButton } from '../buttons/GlyphButton';
import type { PressProps } from '../buttons/Touchable';
import { useAskManager } from '../gates/useAttempt';

interface EditButtonProps extends Pick<PressProps, 'unavailable'> {
  label?: string;
  onEdit: () => unknown;
}

/** The pencil in a record's header. It asks for the PIN first. */
export function EditButton({ label = t('common.edit'), unavailable, onEdit }: EditButtonProps) {
  const askManager = useAskManager();
  return (
    <GlyphButton
      icon="pencil-outline"
      edge="end"
      label={label}
      unavailable={unavailable}
      onPress={async () => (await askManager()) && onEdit()}
    />
  );
}

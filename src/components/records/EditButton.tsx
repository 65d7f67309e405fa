import { t } from '../../i18n';
import { GlyphButton } from '../buttons/GlyphButton';
import { useAskManager } from '../gates/useAttempt';

/** The pencil in a record's header. It asks for the PIN first. */
export function EditButton({ onEdit }: { onEdit: () => unknown }) {
  const askManager = useAskManager();
  return (
    <GlyphButton
      icon="pencil-outline"
      edge="end"
      label={t('common.edit')}
      onPress={async () => (await askManager()) && onEdit()}
    />
  );
}

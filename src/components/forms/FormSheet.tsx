import { ScrollBody } from '../ScrollBody';
import { useConfirmDiscard } from '../sheets/ConfirmSheet';
import { Sheet } from '../sheets/Sheet';
import { SaveBar, type FormFrameProps } from './SaveBar';

interface FormSheetProps extends FormFrameProps {
  onCancel: () => void;
  /** What is typed is not worth a question before it is discarded, as with a PIN. */
  throwaway?: boolean;
}

/** A short form. */
export function FormSheet({ title, onCancel, throwaway, children, ...bar }: FormSheetProps) {
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isSaving, provide } = bar.submission;

  async function dismiss() {
    if (isSaving) return;
    if (throwaway || !isDirty || (await confirmDiscard())) onCancel();
  }

  return (
    <Sheet title={title} onDismiss={dismiss} footer={<SaveBar {...bar} />}>
      <ScrollBody>{provide(children)}</ScrollBody>
    </Sheet>
  );
}

import { t } from '../../i18n';
import { Button } from '../buttons/Button';
import { Split } from '../layout';
import { ScrollBody } from '../ScrollBody';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { useOpenSheet, type SheetProps } from './SheetHost';

interface Question {
  title: string;
  body: string;
  confirm: string;
  cancel?: string;
  /** What is confirmed loses something. */
  danger?: boolean;
}

function ConfirmSheet({
  title,
  body,
  confirm,
  cancel = t('common.cancel'),
  danger,
  close,
}: Question & SheetProps<true>) {
  const buttons = (
    <Split>
      <Button kind="secondary" title={cancel} onPress={close} />
      <Button kind={danger ? 'danger' : 'primary'} title={confirm} onPress={() => close(true)} />
    </Split>
  );
  return (
    <Sheet title={title} onDismiss={close} footer={buttons}>
      <ScrollBody>
        <Text color="muted">{body}</Text>
      </ScrollBody>
    </Sheet>
  );
}

export function useConfirm() {
  const openSheet = useOpenSheet();
  return async (question: Question) => (await openSheet(ConfirmSheet, question)) === true;
}

export function useConfirmDiscard() {
  const confirm = useConfirm();
  return () => confirm({ ...t('common.discard', { returnObjects: true }), danger: true });
}

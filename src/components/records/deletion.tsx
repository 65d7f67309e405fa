import { t } from '../../i18n';
import { refusalMessage } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import type { Deletable } from '../../services/deletion';
import {
  useDeleteRecordMutation,
  useDeletionPreviewQuery,
  useRestoreRecordMutation,
} from '../../store/deletion';
import { Button } from '../buttons/Button';
import { asRefusal, useAction, useAskManager } from '../gates/useAttempt';
import { Split } from '../layout';
import { Notice, NoticeAction } from '../Notice';
import { ScrollBody } from '../ScrollBody';
import { Sheet } from '../sheets/Sheet';
import { useOpenSheet, type SheetProps } from '../sheets/SheetHost';
import { Text } from '../Text';
import { showToast } from '../toast';

type Named = Deletable & { name: string };

function DeleteSheet({ table, id, name, close }: Named & SheetProps<never>) {
  const navigation = useAppNavigation();
  const act = useAction();
  const [deleteRecord] = useDeleteRecordMutation();
  const { data, error } = useDeletionPreviewQuery({ table, id });
  const refusal = error && asRefusal(error);
  const orderId = refusal?.values.orderId;

  const confirm = () =>
    act(async () => {
      await deleteRecord({ table, id }).unwrap();
      showToast('done', t('pickers.deletion.deleted', { name }));
      close();
    });

  function openOrder() {
    close();
    navigation.navigate('Order', { orderId: String(orderId) });
  }

  const buttons = (
    <Split>
      <Button kind="secondary" title={t('common.cancel')} onPress={close} />
      <Button
        kind="danger"
        title={t('common.delete')}
        unavailable={refusal && refusalMessage(refusal)}
        onPress={confirm}
      />
    </Split>
  );
  return (
    <Sheet title={t('pickers.deletion.title', { name })} onDismiss={close} footer={buttons}>
      <ScrollBody>
        <Text color="muted">{t('pickers.deletion.body')}</Text>
        {refusal ? (
          <Notice tone="danger" text={refusalMessage(refusal)}>
            {!!orderId && (
              <NoticeAction title={t('pickers.deletion.openOrder')} onPress={openOrder} />
            )}
          </Notice>
        ) : (
          !!data?.writtenOffLb && (
            <Notice
              tone="warning"
              text={t('pickers.deletion.writtenOff', { lb: data.writtenOffLb })}
            />
          )
        )}
      </ScrollBody>
    </Sheet>
  );
}

/** For the foot of a record's screen, which then stays open and shows `DeletedNotice`. */
export function DeleteButton({ title, ...record }: Named & { title: string }) {
  const askManager = useAskManager();
  const openSheet = useOpenSheet();
  return (
    <Button
      kind="danger"
      icon="trash-can-outline"
      title={title}
      onPress={async () => (await askManager()) && openSheet(DeleteSheet, record)}
    />
  );
}

export function useRestore() {
  const act = useAction();
  const [restoreRecord] = useRestoreRecordMutation();
  return ({ table, id, name }: Named) =>
    act(async () => {
      await restoreRecord({ table, id }).unwrap();
      showToast('done', t('pickers.deletion.restored', { name }));
    });
}

export function DeletedNotice(record: Named) {
  const restore = useRestore();
  return (
    <Notice tone="warning" text={t('pickers.deletion.banner', { name: record.name })}>
      <NoticeAction icon="restore" title={t('common.restore')} onPress={() => restore(record)} />
    </Notice>
  );
}

import { IconDisc } from '../../components/Icon';
import { Loaded } from '../../components/lists/Loaded';
import { Row, Rows } from '../../components/lists/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { RejectedChange } from '../../database/pending';
import type { Row as JournalRow } from '../../domain/rows';
import { t } from '../../i18n';
import { dotted } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useRejectedChangesQuery } from '../../store/sync';

function useOpenRecord() {
  const { navigate } = useAppNavigation();
  return ({ table, id }: JournalRow) =>
    ({
      refrigerants: () => navigate('Refrigerant', { refrigerantId: id }),
      suppliers: () => navigate('Supplier', { supplierId: id }),
      cylinders: () => navigate('Cylinder', { cylinderId: id }),
      sites: () => navigate('Site', { siteId: id }),
      equipment: () => navigate('Equipment', { equipmentId: id }),
      serviceOrders: () => navigate('Order', { orderId: id }),
      transactions: () => navigate('Entry', { entryId: id }),
      settings: () => navigate('Settings'),
    })[table]();
}

/** A change goes by its first row, which is the record that the save was about. */
function RejectedRow({ rows: [subject], rejection }: RejectedChange) {
  const open = useOpenRecord();
  if (!subject) return null;
  const { name, tag, code, technician } = subject.fields;
  return (
    <Row
      leading={<IconDisc name="alert-circle-outline" tone="danger" />}
      title={dotted(
        t(`sync.rejected.record.${subject.table}`),
        String(name ?? tag ?? code ?? technician ?? ''),
      )}
      detail={t(`sync.rejected.reason.${rejection}`)}
      onPress={() => open(subject)}
    />
  );
}

export function RejectedChanges({ count }: { count: number }) {
  return (
    <Section title={t('sync.rejected.title')}>
      <Loaded inline query={useRejectedChangesQuery(count)}>
        {changes => (
          <>
            <Rows>
              {changes.map(change => (
                <RejectedRow key={change.id} {...change} />
              ))}
            </Rows>
            {count > changes.length && (
              <Text variant="note" color="muted">
                {t('sync.rejected.more', { count: count - changes.length })}
              </Text>
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}

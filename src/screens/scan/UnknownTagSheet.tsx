import { Button } from '../../components/buttons/Button';
import { IconDisc } from '../../components/Icon';
import { Card } from '../../components/layout';
import { itemsOf } from '../../components/lists/PagedList';
import { Row, Rows } from '../../components/lists/Row';
import { CylinderRow } from '../../components/records/CylinderRow';
import { ScrollBody } from '../../components/ScrollBody';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetProps } from '../../components/sheets/SheetHost';
import type { CylinderView } from '../../database/cylinders';
import { searchKey } from '../../domain/text';
import { t } from '../../i18n';
import { useCylindersInfiniteQuery } from '../../store/cylinders';

const SUGGESTIONS = 3;

/** Offers near misses too, so that a tag typed without its dash does not become a second cylinder. */
export function UnknownTagSheet({
  tag,
  close,
}: SheetProps<CylinderView | 'new'> & { tag: string }) {
  const similar = itemsOf(useCylindersInfiniteQuery({ search: tag, sort: 'recent' }))
    .filter(cylinder => searchKey(cylinder.tag).includes(searchKey(tag)))
    .slice(0, SUGGESTIONS);
  const buttons = (
    <>
      <Button icon="tag-plus-outline" title={t('scan.unknown.tag')} onPress={() => close('new')} />
      <Button kind="secondary" title={t('scan.unknown.again')} onPress={close} />
    </>
  );
  return (
    <Sheet title={t('scan.unknown.title')} onDismiss={close} footer={buttons}>
      <ScrollBody>
        <Card flush>
          <Row leading={<IconDisc name="barcode" />} title={tag} detail={t('scan.unknown.body')} />
        </Card>
        {similar.length > 0 && (
          <Section title={t('scan.unknown.similar')}>
            <Rows>
              {similar.map(cylinder => (
                <CylinderRow
                  key={cylinder.id}
                  cylinder={cylinder}
                  onPress={() => close(cylinder)}
                />
              ))}
            </Rows>
          </Section>
        )}
      </ScrollBody>
    </Sheet>
  );
}

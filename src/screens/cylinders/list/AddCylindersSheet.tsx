import { IconDisc } from '../../../components/Icon';
import { Row, Rows } from '../../../components/lists/Row';
import { ScrollBody } from '../../../components/ScrollBody';
import { Sheet } from '../../../components/sheets/Sheet';
import type { SheetProps } from '../../../components/sheets/SheetHost';
import { t } from '../../../i18n';

const WAYS = [
  ['NewCylinder', 'tag-plus-outline'],
  ['ReceiveStock', 'package-variant-closed'],
] as const;

/** Gives the route of the way that was chosen. */
export function AddCylindersSheet({ close }: SheetProps<(typeof WAYS)[number][0]>) {
  return (
    <Sheet title={t('cylinders.list.add.title')} onDismiss={close}>
      <ScrollBody>
        <Rows>
          {WAYS.map(([route, icon]) => (
            <Row
              key={route}
              leading={<IconDisc name={icon} />}
              {...t(`cylinders.list.add.${route}`, { returnObjects: true })}
              onPress={() => close(route)}
            />
          ))}
        </Rows>
      </ScrollBody>
    </Sheet>
  );
}

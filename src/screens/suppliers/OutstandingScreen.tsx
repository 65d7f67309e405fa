import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useOutstandingInfiniteQuery } from '../../store/suppliers';
import { OutstandingRow } from './rows';
import { SupplierLink } from './SupplierLink';

export function OutstandingScreen({ route }: ScreenProps<'Outstanding'>) {
  const { supplierId, ownership } = route.params;
  return (
    <Screen title={t(`suppliers.${ownership}.title`)}>
      <PagedList
        query={useOutstandingInfiniteQuery({ supplierId, ownership })}
        header={<SupplierLink supplierId={supplierId} />}
        renderRow={cylinder => <OutstandingRow cylinder={cylinder} />}
        none={{
          ...t(`suppliers.${ownership}.none`, { returnObjects: true }),
          icon: 'propane-tank-outline',
        }}
      />
    </Screen>
  );
}

import { IconDisc } from '../../components/Icon';
import { Card } from '../../components/layout';
import { Row } from '../../components/lists/Row';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { useSupplierAccountQuery } from '../../store/suppliers';

/** Heads a list with the supplier that it is about. */
export function SupplierLink({ supplierId, detail }: { supplierId: string; detail?: string }) {
  const navigation = useAppNavigation();
  const supplier = useSupplierAccountQuery(supplierId).data;
  return (
    <Card flush>
      <Row
        leading={<IconDisc name="truck-outline" />}
        title={supplier?.name ?? t('pickers.supplier.label')}
        detail={detail ?? supplier?.returnLocation}
        onPress={() => navigation.navigate('Supplier', { supplierId })}
      />
    </Card>
  );
}

import { Button } from '../../components/buttons/Button';
import { IconDisc } from '../../components/Icon';
import { Loaded } from '../../components/lists/Loaded';
import { EditButton } from '../../components/records/EditButton';
import { IdentityCard } from '../../components/records/IdentityCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { StatStrip } from '../../components/StatStrip';
import { Text } from '../../components/Text';
import type { SupplierAccount } from '../../database/suppliers';
import { shiftDay } from '../../domain/calendar';
import { groupThousands } from '../../domain/decimal';
import { formatMoney } from '../../domain/money';
import { formatWeight } from '../../domain/weight';
import { t } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { usePurchaseTotalsQuery } from '../../store/deliveries';
import { useToday } from '../../store/phone';
import { useSupplierAccountQuery } from '../../store/suppliers';
import { OutstandingSection, PurchasesSection } from './sections';
import { SupplierSheet } from './SupplierSheet';

const DAYS_IN_YEAR = 365;

function SupplierCard({ returnLocation, rentalDays }: SupplierAccount) {
  return (
    <IdentityCard picture={<IconDisc name="map-marker-outline" />}>
      <Text variant="caption" color="muted">
        {t('pickers.supplier.returnLocation')}
      </Text>
      <Text
        selectable
        variant={returnLocation ? 'strong' : 'body'}
        color={returnLocation ? 'text' : 'muted'}
      >
        {returnLocation || t('common.notRecorded')}
      </Text>
      <Text variant="note" color="muted">
        {t('suppliers.period', { count: rentalDays })}
      </Text>
    </IdentityCard>
  );
}

function SupplierStats({ id, openRentals, depositsUsd }: SupplierAccount) {
  const since = shiftDay(useToday(), 1 - DAYS_IN_YEAR);
  return (
    <Loaded inline query={usePurchaseTotalsQuery({ supplierId: id, since })}>
      {({ netLb }) => (
        <StatStrip
          stats={[
            {
              value: groupThousands(String(openRentals)),
              label: t('suppliers.stats.rentals', { count: openRentals }),
            },
            { value: formatMoney(depositsUsd), label: t('suppliers.stats.deposits') },
            { value: formatWeight(netLb), label: t('suppliers.stats.received') },
          ]}
        />
      )}
    </Loaded>
  );
}

export function SupplierScreen({ route }: ScreenProps<'Supplier'>) {
  const { supplierId } = route.params;
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const query = useSupplierAccountQuery(supplierId);
  const { data: supplier } = query;
  const receive = (
    <Button
      icon="package-variant-closed"
      title={t('intake.delivery.title')}
      onPress={() => navigation.navigate('ReceiveStock', { supplierId })}
    />
  );
  return (
    <Screen
      title={supplier?.name}
      action={supplier && <EditButton onEdit={() => openSheet(SupplierSheet, { supplier })} />}
      footer={supplier && receive}
    >
      <Loaded query={query}>
        {account => (
          <ScrollBody>
            <SupplierCard {...account} />
            <SupplierStats {...account} />
            <OutstandingSection supplierId={supplierId} ownership="rented" />
            <OutstandingSection supplierId={supplierId} ownership="owned" />
            <PurchasesSection supplierId={supplierId} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}

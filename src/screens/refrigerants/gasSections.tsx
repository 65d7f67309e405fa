import { useState } from 'react';
import { ColumnChart } from '../../components/charts/ColumnChart';
import { IconDisc } from '../../components/Icon';
import { Card, Stack } from '../../components/layout';
import { Loaded } from '../../components/lists/Loaded';
import { itemsOf } from '../../components/lists/PagedList';
import { Row, Rows } from '../../components/lists/Row';
import { MonthPicker } from '../../components/MonthPicker';
import { Pounds } from '../../components/Pounds';
import { BalanceTable } from '../../components/records/BalanceTable';
import { CylinderRow } from '../../components/records/CylinderRow';
import { LOCATION_ICONS } from '../../components/records/entryWords';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { CylinderFilter } from '../../database/cylinders';
import type { GasStock } from '../../database/gasStock';
import { formatMonthName, monthOf } from '../../domain/calendar';
import { divideRounded, groupThousands } from '../../domain/decimal';
import { formatWeight } from '../../domain/weight';
import { t } from '../../i18n';
import { dotted, locationName } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useCylindersInfiniteQuery } from '../../store/cylinders';
import { useToday } from '../../store/phone';
import {
  useGasBalanceQuery,
  useHoldingsQuery,
  useMonthsOfUseQuery,
} from '../../store/refrigerants';
import { gasColor } from '../../theme';

type GasProps = { gas: GasStock };

const CYLINDERS_SHOWN = 3;

const onHand = (gas: GasStock): CylinderFilter => ({ refrigerantId: gas.id, status: 'onHand' });

export function WhereSection({ gas }: GasProps) {
  const navigation = useAppNavigation();
  return (
    <Section title={t('refrigerants.where.title')}>
      <Loaded inline query={useHoldingsQuery(gas.id)}>
        {holdings => (
          <Rows empty={t('refrigerants.where.none', { code: gas.code })}>
            {holdings.map(({ cylinders, stockLb, recoveredLb, ...location }) => (
              <Row
                key={
                  location.locationSiteId ?? `${location.locationType}/${location.locationLabel}`
                }
                leading={<IconDisc name={LOCATION_ICONS[location.locationType]} />}
                title={locationName(location)}
                detail={dotted(
                  t('journal.cylinders', { count: cylinders }),
                  recoveredLb !== 0 && t('refrigerants.recoveredWaiting', { recoveredLb }),
                )}
                trailing={<Pounds lb={stockLb} />}
                onPress={() =>
                  navigation.navigate('Cylinders', { filter: { ...onHand(gas), location } })
                }
              />
            ))}
          </Rows>
        )}
      </Loaded>
    </Section>
  );
}

export function CylindersSection({ gas }: GasProps) {
  const navigation = useAppNavigation();
  const count = gas.supplyCylinders + gas.recoveryCylinders;
  const cylinders = useCylindersInfiniteQuery({ ...onHand(gas), sort: 'recent' });
  if (count === 0) return null;
  return (
    <Section
      title={t('refrigerants.cylinders')}
      action={
        count > CYLINDERS_SHOWN && {
          title: t('common.viewAllCount', { count }),
          onPress: () => navigation.navigate('Cylinders', { filter: onHand(gas) }),
        }
      }
    >
      <Loaded inline query={cylinders}>
        {() => (
          <Rows>
            {itemsOf(cylinders)
              .slice(0, CYLINDERS_SHOWN)
              .map(cylinder => (
                <CylinderRow key={cylinder.id} cylinder={cylinder} />
              ))}
          </Rows>
        )}
      </Loaded>
    </Section>
  );
}

export function UseSection({ gas }: GasProps) {
  return (
    <Section title={t('refrigerants.use.title')}>
      <Loaded
        inline
        query={useMonthsOfUseQuery({ refrigerantId: gas.id, month: monthOf(useToday()) })}
      >
        {months => (
          <Rows empty={t('refrigerants.use.none')}>
            {months.some(({ chargedLb }) => chargedLb > 0) && (
              <Card>
                <ColumnChart
                  color={gasColor(gas.id)}
                  columns={months.map(({ month, chargedLb }) => ({
                    label: formatMonthName(month),
                    value: chargedLb,
                    figure: chartFigure(chargedLb),
                  }))}
                />
              </Card>
            )}
          </Rows>
        )}
      </Loaded>
    </Section>
  );
}

// From 100 lb, six figures with their hundredths would not fit across a small phone.
const chartFigure = (lb: number) =>
  lb < 100_00 ? formatWeight(lb) : groupThousands(String(divideRounded(lb, 100)));

export function BalanceSection({ gas }: GasProps) {
  const [month, setMonth] = useState(monthOf(useToday()));
  return (
    <Section title={t('refrigerants.balance.title')}>
      <Stack>
        <MonthPicker month={month} onChange={setMonth} />
        <Loaded inline query={useGasBalanceQuery({ refrigerantId: gas.id, month })}>
          {balance => <BalanceTable balance={balance} />}
        </Loaded>
        <Text variant="note" color="muted">
          {t('refrigerants.balance.note')}
        </Text>
      </Stack>
    </Section>
  );
}

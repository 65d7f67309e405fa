import { Wrap } from '../../components/layout';
import { Loaded } from '../../components/lists/Loaded';
import { Pounds } from '../../components/Pounds';
import { CylinderGlyph } from '../../components/records/CylinderGlyph';
import { EditButton } from '../../components/records/EditButton';
import { IdentityCard } from '../../components/records/IdentityCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Section } from '../../components/Section';
import { StatStrip, type Stat } from '../../components/StatStrip';
import { Text } from '../../components/Text';
import type { GasStock } from '../../database/gasStock';
import { formatDollars, formatMoney, type Cents } from '../../domain/money';
import { MIXED_ID } from '../../domain/refrigerants';
import { formatWeight } from '../../domain/weight';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useGasStockQuery } from '../../store/refrigerants';
import { BalanceSection, CylindersSection, UseSection, WhereSection } from './gasSections';
import { useEditRefrigerant } from './RefrigerantSheet';
import { SafetyBadge, safetyMeaning } from './SafetyBadge';

// The picture stands for the gas, not for any one cylinder.
const PICTURED_LEVEL = 0.75;

export function RefrigerantScreen({ route }: ScreenProps<'Refrigerant'>) {
  const edit = useEditRefrigerant();
  const stock = useGasStockQuery();
  const found = stock.data?.find(({ id }) => id === route.params.refrigerantId);
  return (
    <Screen title={found?.code} action={found && <EditButton onEdit={() => edit(found)} />}>
      <Loaded query={{ ...stock, data: found ?? (stock.isFetching ? undefined : null) }}>
        {gas => (
          <ScrollBody>
            <Identity gas={gas} />
            <StatStrip stats={stockStats(gas)} />
            {gas.id !== MIXED_ID && (
              <Section
                title={t('refrigerants.prices.title')}
                action={{ title: t('refrigerants.prices.edit'), onPress: () => edit(gas) }}
              >
                <StatStrip stats={priceStats(gas)} />
              </Section>
            )}
            <WhereSection gas={gas} />
            <CylindersSection gas={gas} />
            {gas.id !== MIXED_ID && <UseSection gas={gas} />}
            <BalanceSection gas={gas} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}

function Identity({ gas }: { gas: GasStock }) {
  const level = gas.stockLb + gas.recoveredLb > 0 ? PICTURED_LEVEL : 0;
  return (
    <IdentityCard
      picture={
        <CylinderGlyph
          refrigerantId={gas.id}
          level={level}
          recovery={gas.id === MIXED_ID}
          height={96}
        />
      }
    >
      <Wrap>
        <SafetyBadge safetyClass={gas.safetyClass} />
      </Wrap>
      <Pounds variant="hero" lb={gas.stockLb} unit={t('refrigerants.inStock')} />
      <Text variant="note" color="muted">
        {safetyMeaning(gas)}
      </Text>
    </IdentityCard>
  );
}

const moneyStat = (label: string, cents: Cents | null, format = formatMoney): Stat =>
  cents === null
    ? { label, value: t('refrigerants.notSet'), color: 'muted' }
    : { label, value: format(cents), color: cents < 0 ? 'danger' : 'text' };

function stockStats({
  valueUsd,
  recoveredLb,
  supplyCylinders,
  recoveryCylinders,
}: GasStock): Stat[] {
  const count = supplyCylinders + recoveryCylinders;
  return [
    moneyStat(t('refrigerants.atCost'), valueUsd, formatDollars),
    { value: formatWeight(recoveredLb), label: t('refrigerants.recovered') },
    { value: String(count), label: t('home.stats.cylinders', { count }) },
  ];
}

const priceStats = ({ pricePerLb, costPerLb }: GasStock) => [
  moneyStat(t('refrigerants.prices.price'), pricePerLb),
  moneyStat(t('refrigerants.prices.cost'), costPerLb),
  moneyStat(
    t('refrigerants.prices.margin'),
    pricePerLb === null || costPerLb === null ? null : pricePerLb - costPerLb,
  ),
];

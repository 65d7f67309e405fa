import { Button } from '../../components/buttons/Button';
import { LevelBar } from '../../components/charts/LevelBar';
import { BlankSlate } from '../../components/lists/BlankSlate';
import { Loaded } from '../../components/lists/Loaded';
import { Row, Rows, type RowProps } from '../../components/lists/Row';
import { Pounds } from '../../components/Pounds';
import { CylinderGlyph } from '../../components/records/CylinderGlyph';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Section } from '../../components/Section';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { StatStrip } from '../../components/StatStrip';
import { Text } from '../../components/Text';
import type { GasStock } from '../../database/gasStock';
import { formatDollars } from '../../domain/money';
import { formatWeight } from '../../domain/weight';
import { t } from '../../i18n';
import { dotted } from '../../i18n/words';
import { useAppNavigation } from '../../routes';
import { useGasStockQuery } from '../../store/refrigerants';
import { gasColor } from '../../theme';
import { RefrigerantSheet } from './RefrigerantSheet';
import { safetyMeaning, SafetyBadge } from './SafetyBadge';

export function RefrigerantsScreen() {
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();

  async function add() {
    const gas = await openSheet(RefrigerantSheet, {});
    if (gas) navigation.navigate('Refrigerant', { refrigerantId: gas.id });
  }

  return (
    <Screen
      title={t('refrigerants.title')}
      action={<Button compact icon="plus" title={t('common.add')} onPress={add} />}
    >
      <Loaded query={useGasStockQuery()}>
        {gases => {
          const held = gases.filter(gas => gas.supplyCylinders + gas.recoveryCylinders > 0);
          const others = gases.filter(gas => !held.includes(gas));
          return (
            <ScrollBody>
              {held.length > 0 ? (
                <HeldGases gases={held} />
              ) : (
                <BlankSlate
                  picture={<CylinderGlyph refrigerantId="" level={0} height={88} />}
                  title={t('refrigerants.none.title')}
                  body={t('refrigerants.none.body')}
                  action={{
                    title: t('refrigerants.none.action'),
                    onPress: () => navigation.navigate('NewCylinder'),
                  }}
                />
              )}
              {others.length > 0 && (
                <Section title={t('refrigerants.notHeld')}>
                  <Rows>
                    {others.map(gas => (
                      <GasRow key={gas.id} gas={gas} detail={safetyMeaning(gas)} />
                    ))}
                  </Rows>
                </Section>
              )}
            </ScrollBody>
          );
        }}
      </Loaded>
    </Screen>
  );
}

function GasRow({
  gas,
  ...row
}: { gas: GasStock } & Pick<RowProps, 'detail' | 'trailing' | 'children'>) {
  const navigation = useAppNavigation();
  return (
    <Row
      {...row}
      chevron
      title={gas.code}
      badges={<SafetyBadge safetyClass={gas.safetyClass} />}
      onPress={() => navigation.navigate('Refrigerant', { refrigerantId: gas.id })}
    />
  );
}

const summaryOf = ({
  supplyCylinders,
  recoveryCylinders,
  stockLb,
  recoveredLb,
  valueUsd,
}: GasStock) =>
  dotted(
    t('journal.cylinders', { count: supplyCylinders + recoveryCylinders }),
    stockLb !== 0 &&
      (valueUsd === null
        ? t('refrigerants.noCost')
        : t('refrigerants.valued', { value: formatDollars(valueUsd) })),
    recoveredLb !== 0 && t('refrigerants.recoveredWaiting', { recoveredLb }),
  );

function HeldGases({ gases }: { gases: GasStock[] }) {
  const total = (figure: 'stockLb' | 'recoveredLb' | 'valueUsd') =>
    gases.reduce((sum, gas) => sum + (gas[figure] ?? 0), 0);
  const most = Math.max(...gases.map(gas => gas.stockLb), 1);
  const codes = gases.flatMap(gas => (gas.valueUsd === null ? gas.code : [])).join(', ');
  const hasValue = codes === '' || total('valueUsd') !== 0;
  return (
    <>
      <StatStrip
        stats={[
          { value: formatWeight(total('stockLb')), label: t('refrigerants.inStock') },
          {
            value: hasValue ? formatDollars(total('valueUsd')) : t('refrigerants.notSet'),
            label: t('refrigerants.atCost'),
          },
          { value: formatWeight(total('recoveredLb')), label: t('refrigerants.recovered') },
        ]}
      />
      {hasValue && codes !== '' && (
        <Text variant="note" color="muted">
          {t('refrigerants.unvalued', { codes })}
        </Text>
      )}
      <Rows>
        {gases.map(gas => (
          <GasRow key={gas.id} gas={gas} trailing={<Pounds lb={gas.stockLb} />}>
            <LevelBar share={gas.stockLb / most} color={gasColor(gas.id)} />
            <Text variant="note" color="muted">
              {summaryOf(gas)}
            </Text>
          </GasRow>
        ))}
      </Rows>
    </>
  );
}

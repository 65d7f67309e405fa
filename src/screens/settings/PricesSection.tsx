import { Card } from '../../components/layout';
import { Loaded } from '../../components/lists/Loaded';
import { Row, Rows } from '../../components/lists/Row';
import { CylinderGlyph } from '../../components/records/CylinderGlyph';
import { Section } from '../../components/Section';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { Text } from '../../components/Text';
import { formatMoney } from '../../domain/money';
import { MIXED_ID } from '../../domain/refrigerants';
import { t } from '../../i18n';
import { useRefrigerantsQuery } from '../../store/refrigerants';
import { RefrigerantSheet, useEditRefrigerant } from '../refrigerants/RefrigerantSheet';

export function PricesSection() {
  const openSheet = useOpenSheet();
  const edit = useEditRefrigerant();
  return (
    <Section
      title={t('settings.prices.title')}
      action={{
        icon: 'plus',
        title: t('common.add'),
        onPress: () => openSheet(RefrigerantSheet, {}),
      }}
    >
      <Loaded inline query={useRefrigerantsQuery()}>
        {gases => (
          <Card flush>
            <Rows>
              {gases
                .filter(gas => gas.id !== MIXED_ID)
                .map(gas => (
                  <Row
                    key={gas.id}
                    leading={<CylinderGlyph refrigerantId={gas.id} level={1} height={36} />}
                    title={gas.code}
                    detail={
                      gas.costPerLb === null
                        ? t('settings.prices.noCost')
                        : t('settings.prices.cost', { cost: gas.costPerLb })
                    }
                    trailing={
                      <>
                        {gas.pricePerLb !== null && (
                          <Text variant="figure">{formatMoney(gas.pricePerLb)}</Text>
                        )}
                        <Text variant="note" color="muted">
                          {t(gas.pricePerLb === null ? 'common.noPrice' : 'settings.prices.perLb')}
                        </Text>
                      </>
                    }
                    onPress={() => edit(gas)}
                  />
                ))}
            </Rows>
          </Card>
        )}
      </Loaded>
    </Section>
  );
}

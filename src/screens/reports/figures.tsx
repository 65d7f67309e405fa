import { Text } from '../../components/Text';
import { groupThousands } from '../../domain/decimal';
import type { Earnings } from '../../domain/earnings';
import { formatMoney, type Cents } from '../../domain/money';
import type { Weight } from '../../domain/weight';
import { t } from '../../i18n';

export const formatCount = (count: number) => groupThousands(String(count));

/** Red below zero, and quiet for zero or an unknown amount. */
export const inkOf = (amount: number | null) =>
  !amount ? 'muted' : amount < 0 ? 'danger' : 'text';

export function Note({ children }: { children: string }) {
  return (
    <Text variant="note" color="muted">
      {children}
    </Text>
  );
}

/** An amount over its name, to trail a row. */
export function Amount({ cents, label }: { cents: Cents; label: string }) {
  return (
    <>
      <Text variant="figure" color={inkOf(cents)}>
        {formatMoney(cents)}
      </Text>
      <Note>{label}</Note>
    </>
  );
}

export function MarginPerLb({ soldLb, marginPerLb }: Pick<Earnings, 'soldLb' | 'marginPerLb'>) {
  if (marginPerLb === null) return <Note>{whyNoMargin(soldLb)}</Note>;
  return <Amount cents={marginPerLb} label={t('reports.revenue.headline')} />;
}

export const whyNoMargin = (soldLb: Weight) =>
  t(soldLb === 0 ? 'reports.revenue.nothingSold' : 'common.noPrice');

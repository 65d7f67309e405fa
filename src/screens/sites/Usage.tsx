import { Loaded } from '../../components/lists/Loaded';
import { Notice } from '../../components/Notice';
import { Pounds } from '../../components/Pounds';
import { StatStrip } from '../../components/StatStrip';
import { Text } from '../../components/Text';
import type { Usage, UsageScope } from '../../database/usage';
import { formatWeight } from '../../domain/weight';
import { t } from '../../i18n';
import { useWorkplaceUsageQuery } from '../../store/sites';

export function UsageStrip({ usage }: { usage: Usage }) {
  const { chargedLb, recoveredLb, leakedLb, putBackLb } = usage;
  return (
    <>
      <StatStrip
        stats={[
          { value: formatWeight(chargedLb), label: t('sites.usage.charged') },
          { value: formatWeight(recoveredLb), label: t('sites.usage.recovered') },
          {
            value: formatWeight(leakedLb),
            label: t('sites.usage.leaked'),
            color: leakedLb > 0 ? 'warning' : 'text',
          },
        ]}
      />
      {putBackLb > 0 && <Notice text={t('sites.usage.putBack', { putBackLb })} />}
    </>
  );
}

/** All that was ever done at a site, or on one piece of its equipment. */
export function WorkplaceUsage(scope: UsageScope) {
  return (
    <Loaded inline query={useWorkplaceUsageQuery(scope)}>
      {usage => <UsageStrip usage={usage} />}
    </Loaded>
  );
}

const HEADLINES = ['chargedLb', 'recoveredLb', 'putBackLb'] as const;

/** Ends a row with what was charged or, failing that, with what else moved. */
export function usageFigure(usage: Usage) {
  const headline = HEADLINES.find(name => usage[name] > 0);
  return (
    headline && (
      <>
        <Pounds lb={usage[headline]} />
        <Text variant="note" color="muted">
          {t(`sites.moved.${headline}`)}
        </Text>
      </>
    )
  );
}

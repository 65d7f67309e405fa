import { TextButton } from '../../components/buttons/TextButton';
import { LevelBar } from '../../components/charts/LevelBar';
import { useAskManager } from '../../components/gates/useAttempt';
import { Loaded } from '../../components/lists/Loaded';
import { Row } from '../../components/lists/Row';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { shiftDay } from '../../domain/calendar';
import { leakShare } from '../../domain/leaks';
import type { Equipment } from '../../domain/records';
import type { Weight } from '../../domain/weight';
import { t } from '../../i18n';
import { useToday } from '../../store/phone';
import { useWorkplaceUsageQuery } from '../../store/sites';
import { gasColor } from '../../theme';

const DAYS_IN_YEAR = 365;

function LeakRow({ title, unit, leakedLb }: { title: string; unit: Equipment; leakedLb: Weight }) {
  const fullChargeLb = unit.fullChargeLb ?? 0;
  const percent = leakShare(leakedLb, fullChargeLb) ?? 0;
  return (
    <Row
      title={title}
      detail={t('sites.leaks.ofCharge', { leakedLb, fullChargeLb })}
      trailing={<Text variant="figure">{t('sites.leaks.percent', { percent })}</Text>}
    >
      <LevelBar share={percent / 100} color={gasColor(unit.refrigerantId)} />
    </Row>
  );
}

/** Leak loss against the full charge, or the way to record one. */
export function LeakSection({ unit, onEdit }: { unit: Equipment; onEdit: () => unknown }) {
  const askManager = useAskManager();
  const since = shiftDay(useToday(), 1 - DAYS_IN_YEAR);
  const scope = { siteId: unit.siteId, equipmentId: unit.id };
  const pastYear = useWorkplaceUsageQuery({ ...scope, since });
  const everLb = useWorkplaceUsageQuery(scope).data?.leakedLb ?? 0;
  if (!unit.fullChargeLb) {
    return (
      <Notice tone="neutral" text={t('sites.leaks.noFullCharge')}>
        <TextButton
          title={t('sites.leaks.addFullCharge')}
          onPress={async () => (await askManager()) && onEdit()}
        />
      </Notice>
    );
  }
  return (
    <Section title={t('sites.leaks.title')}>
      <Loaded inline query={pastYear}>
        {({ leakedLb }) => (
          <>
            <LeakRow title={t('sites.leaks.pastYear')} unit={unit} leakedLb={leakedLb} />
            {everLb > leakedLb && (
              <LeakRow title={t('sites.leaks.allTime')} unit={unit} leakedLb={everLb} />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}

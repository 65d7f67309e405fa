import { TextButton } from '../../components/buttons/TextButton';
import { LevelBar } from '../../components/charts/LevelBar';
import { useAskManager } from '../../components/gates/useAttempt';
import { Loaded } from '../../components/lists/Loaded';
import { Row } from '../../components/lists/Row';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { shiftDay, type Day } from '../../domain/calendar';
import { leakShare } from '../../domain/leaks';
import type { Equipment } from '../../domain/records';
import type { Weight } from '../../domain/weight';
import { t } from '../../i18n';
import { useToday } from '../../store/phone';
import { useWorkplaceUsageQuery } from '../../store/sites';
import { gasColor } from '../../theme';

const DAYS_IN_YEAR = 365;

interface LeakRowProps {
  title: string;
  unit: Equipment;
  fullChargeLb: Weight;
  since?: Day;
}

function LeakRow({ title, unit, fullChargeLb, since }: LeakRowProps) {
  return (
    <Loaded
      inline
      query={useWorkplaceUsageQuery({ siteId: unit.siteId, equipmentId: unit.id, since })}
    >
      {({ leakedLb }) => (
        <Row
          title={title}
          detail={t('sites.leaks.ofCharge', { leakedLb, fullChargeLb })}
          trailing={
            <Text variant="figure">
              {t('sites.leaks.percent', { percent: leakShare(leakedLb, fullChargeLb) ?? 0 })}
            </Text>
          }
        >
          <LevelBar share={leakedLb / fullChargeLb} color={gasColor(unit.refrigerantId)} />
        </Row>
      )}
    </Loaded>
  );
}

/** Leak loss against the full charge, or the way to record one. */
export function LeakSection({ unit, onEdit }: { unit: Equipment; onEdit: () => unknown }) {
  const askManager = useAskManager();
  const since = shiftDay(useToday(), 1 - DAYS_IN_YEAR);
  const { fullChargeLb } = unit;
  if (!fullChargeLb) {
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
      <LeakRow
        title={t('sites.leaks.pastYear')}
        unit={unit}
        fullChargeLb={fullChargeLb}
        since={since}
      />
      <LeakRow title={t('sites.leaks.allTime')} unit={unit} fullChargeLb={fullChargeLb} />
    </Section>
  );
}

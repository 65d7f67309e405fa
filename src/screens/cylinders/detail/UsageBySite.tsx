import { IconDisc } from '../../../components/Icon';
import { FirstRows } from '../../../components/lists/FirstRows';
import { itemsOf, PagedList } from '../../../components/lists/PagedList';
import { Row } from '../../../components/lists/Row';
import { Pounds } from '../../../components/Pounds';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/sheets/Sheet';
import { useOpenSheet, type SheetProps } from '../../../components/sheets/SheetHost';
import { Text } from '../../../components/Text';
import type { CylinderUsage } from '../../../database/cylinderUsage';
import { t } from '../../../i18n';
import { dayName, dotted, formatSiteName } from '../../../i18n/words';
import { useAppNavigation } from '../../../routes';
import { useCylinderUsageInfiniteQuery } from '../../../store/cylinders';
import { useToday } from '../../../store/phone';

const SHOWN = 3;
const FIGURES = ['chargedLb', 'recoveredLb', 'putBackLb', 'leakedLb'] as const;
const TITLE = t('cylinders.detail.usage.title');
const NONE = t('cylinders.detail.usage.none');

function UsageRow({ usage, onOpen }: { usage: CylinderUsage; onOpen: (siteId: string) => void }) {
  const [main = 'chargedLb', ...others] = FIGURES.filter(figure => usage[figure] > 0);
  return (
    <Row
      leading={<IconDisc name="office-building-outline" />}
      title={formatSiteName(usage.name)}
      detail={dotted(
        dayName(usage.lastDate, useToday()),
        ...others.map(figure =>
          t('cylinders.detail.usage.figure', {
            lb: usage[figure],
            what: t(`cylinders.detail.usage.${figure}`),
          }),
        ),
      )}
      trailing={
        <>
          <Pounds lb={usage[main]} />
          <Text variant="note" color="muted">
            {t(`cylinders.detail.usage.${main}`)}
          </Text>
        </>
      }
      onPress={() => onOpen(usage.id)}
    />
  );
}

/** Gives the id of the site that was pressed. */
function AllUsageSheet({ cylinderId, close }: SheetProps<string> & { cylinderId: string }) {
  return (
    <Sheet tall title={TITLE} onDismiss={close}>
      <PagedList
        query={useCylinderUsageInfiniteQuery(cylinderId)}
        renderRow={usage => <UsageRow usage={usage} onOpen={close} />}
        none={{ title: t('common.none'), body: NONE }}
      />
    </Sheet>
  );
}

export function UsageBySite({ cylinderId }: { cylinderId: string }) {
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const query = useCylinderUsageInfiniteQuery(cylinderId);
  const sites = itemsOf(query);
  const openSite = (siteId?: string) => siteId && navigation.navigate('Site', { siteId });
  const viewAll = {
    title: t('common.viewAll'),
    onPress: async () => openSite(await openSheet(AllUsageSheet, { cylinderId })),
  };
  return (
    <Section title={TITLE} action={sites.length > SHOWN && viewAll}>
      <FirstRows
        query={query}
        most={SHOWN}
        renderRow={usage => <UsageRow key={usage.id} usage={usage} onOpen={openSite} />}
        empty={NONE}
      />
    </Section>
  );
}

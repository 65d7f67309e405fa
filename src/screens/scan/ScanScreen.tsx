import { useIsFocused } from '@react-navigation/native';
import { itemsOf } from '../../components/lists/PagedList';
import { Rows } from '../../components/lists/Row';
import { CylinderRow } from '../../components/records/CylinderRow';
import { Section } from '../../components/Section';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { tidyLine } from '../../domain/text';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { useCylindersInfiniteQuery } from '../../store/cylinders';
import { CameraPane } from './CameraPane';
import { TagPanel } from './TagPanel';
import { UnknownTagSheet } from './UnknownTagSheet';
import { useCodeReader } from './useCodeReader';
import { useFindCylinder } from './useFindCylinder';

const SHORT_CUTS = 2;

export function ScanScreen() {
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const findCylinder = useFindCylinder();
  // Replacing this screen means that going back does not land on a camera still aimed at the tag.
  const open = (cylinderId: string) =>
    navigation.isFocused() && navigation.replace('Cylinder', { cylinderId });

  const { sight, read } = useCodeReader(async code => {
    const tag = tidyLine(code);
    const known = await findCylinder(tag);
    // The screen may have been closed during the lookup.
    if (!navigation.isFocused()) return;
    const choice = known === null ? await openSheet(UnknownTagSheet, { tag }) : known;
    if (choice === 'new') navigation.replace('NewCylinder', { tag });
    else if (choice) open(choice.id);
  });

  return (
    <CameraPane
      title={t('scan.title')}
      aim={t('scan.aim')}
      inFront={useIsFocused()}
      onSight={sight}
      onClose={() => navigation.goBack()}
    >
      <TagPanel onTag={read}>{typed => <ShortCuts search={typed} onOpen={open} />}</TagPanel>
    </CameraPane>
  );
}

function ShortCuts({
  search,
  onOpen,
}: {
  search: string;
  onOpen: (cylinderId: string) => unknown;
}) {
  const cylinders = itemsOf(
    useCylindersInfiniteQuery({ search, status: 'onHand', sort: 'recent' }),
  );
  if (cylinders.length === 0) return null;
  return (
    <Section title={t(search.trim() === '' ? 'scan.recent' : 'scan.matching')}>
      <Rows>
        {cylinders.slice(0, SHORT_CUTS).map(cylinder => (
          <CylinderRow key={cylinder.id} cylinder={cylinder} onPress={() => onOpen(cylinder.id)} />
        ))}
      </Rows>
    </Section>
  );
}

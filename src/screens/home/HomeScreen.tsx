import { PagedList } from '../../components/lists/PagedList';
import { CylinderRow } from '../../components/records/CylinderRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useCylindersInfiniteQuery } from '../../store/cylinders';

export function HomeScreen() {
  const cylinders = useCylindersInfiniteQuery({ status: 'onHand' });
  return (
    <Screen
      header={
        <Text role="heading" variant="brand" color="primary">
          {t('common.appName')}
        </Text>
      }
    >
      <PagedList
        query={cylinders}
        renderRow={cylinder => <CylinderRow cylinder={cylinder} />}
        none={{ icon: 'propane-tank-outline', title: t('common.none'), body: '' }}
      />
    </Screen>
  );
}

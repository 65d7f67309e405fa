import { StyleSheet, View } from 'react-native';
import { IconDisc, type IconName } from '../../components/Icon';
import { Card, Stack } from '../../components/layout';
import { Row, Rows } from '../../components/lists/Row';
import { CylinderGlyph } from '../../components/records/CylinderGlyph';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { Text } from '../../components/Text';
import type { Overview } from '../../database/overview';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { useSyncStatus } from '../../store/sync';
import { SiteSheet } from '../sites/SiteSheet';
import { SyncStanding } from '../sync/SyncStanding';

function Welcome() {
  return (
    <Stack tight>
      <View style={styles.cylinders}>
        <CylinderGlyph refrigerantId="r22" level={0.45} height={88} recovery />
        <CylinderGlyph refrigerantId="r410a" level={0.85} height={124} />
        <CylinderGlyph refrigerantId="r134a" level={0.6} height={88} />
      </View>
      <Text role="heading" variant="title" color="primary" align="center">
        {t('home.start.title')}
      </Text>
      <Text color="muted" align="center" style={styles.body}>
        {t('home.start.body')}
      </Text>
    </Stack>
  );
}

/** What is still missing before a first charge can be logged. */
export function FirstSteps({ hasCylinders, hasSites }: Overview) {
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const { standing, progress } = useSyncStatus();
  // Until a first sync ends, what seems missing may be on its way.
  if (progress !== null) return <SyncStanding />;
  if (hasCylinders && hasSites) return null;

  const isBlank = !hasCylinders && !hasSites;
  const step = (name: 'cylinder' | 'site' | 'join', icon: IconName, onPress: () => unknown) => (
    <Row
      leading={<IconDisc name={icon} />}
      {...t(`home.start.${name}`, { returnObjects: true })}
      onPress={onPress}
    />
  );
  return (
    <>
      {isBlank && <Welcome />}
      <Card flush>
        <Rows>
          {!hasCylinders &&
            step('cylinder', 'propane-tank-outline', () => navigation.navigate('NewCylinder'))}
          {!hasSites && step('site', 'office-building-outline', () => openSheet(SiteSheet, {}))}
          {isBlank &&
            standing !== 'joined' &&
            step('join', 'cloud-sync-outline', () => navigation.navigate('Sync'))}
        </Rows>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  cylinders: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 20,
    marginVertical: 6,
  },
  body: { maxWidth: 310, alignSelf: 'center' },
});

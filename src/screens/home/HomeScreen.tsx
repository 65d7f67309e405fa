import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Tiles } from '../../components/buttons/Tiles';
import { Split } from '../../components/layout';
import { Loaded } from '../../components/lists/Loaded';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StatStrip } from '../../components/StatStrip';
import { Text } from '../../components/Text';
import type { Overview } from '../../database/overview';
import { groupThousands } from '../../domain/decimal';
import { formatWeight } from '../../domain/weight';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { useOverviewQuery } from '../../store/home';
import { useCompanyNameQuery } from '../../store/settings';
import { MAX_FONT_SCALE } from '../../theme';
import { OpenOrdersSection } from '../orders/OpenOrdersSection';
import { ResumeOrder } from '../orderForm/ResumeOrder';
import { SyncStatusButton } from '../sync/SyncStatusButton';
import { AlertsSection } from './AlertsSection';
import { FirstSteps } from './FirstSteps';

const DESTINATIONS = [
  ['Cylinders', 'propane-tank-outline'],
  ['Refrigerants', 'snowflake'],
  ['Sites', 'office-building-outline'],
  ['Suppliers', 'truck-outline'],
  ['Reports', 'chart-box-outline'],
  ['Settings', 'cog-outline'],
] as const;

const buildStats = ({ stockLb, recoveredLb, cylinders }: Overview) => [
  { value: formatWeight(stockLb), label: t('home.stats.stock') },
  { value: formatWeight(recoveredLb), label: t('home.stats.recovered') },
  {
    value: groupThousands(String(cylinders)),
    label: t('home.stats.cylinders', { count: cylinders }),
  },
];

function Masthead() {
  return (
    <View style={styles.masthead}>
      <View style={styles.brandRow}>
        <Text
          role="heading"
          variant="brand"
          color="primary"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {t('common.appName')}
        </Text>
        <SyncStatusButton />
      </View>
      <Text variant="note" color="muted" numberOfLines={1}>
        {useCompanyNameQuery().data || t('home.tagline')}
      </Text>
    </View>
  );
}

const HomeBody = memo(function HomeBody({ overview }: { overview: Overview }) {
  const navigation = useAppNavigation();
  return (
    <ScrollBody>
      <ResumeOrder />
      {overview.hasCylinders && <StatStrip stats={buildStats(overview)} />}
      <FirstSteps {...overview} />
      {overview.hasCylinders && <AlertsSection />}
      {(overview.hasCylinders || overview.hasSites) && <OpenOrdersSection />}
      <Tiles
        tiles={DESTINATIONS.map(([route, icon]) => ({
          icon,
          title: t(`home.go.${route}`),
          onPress: () => navigation.navigate(route),
        }))}
      />
    </ScrollBody>
  );
});

export function HomeScreen() {
  const navigation = useAppNavigation();
  const footer = (
    <Split>
      <Button
        kind="secondary"
        title={t('home.newOrder')}
        onPress={() => navigation.navigate('OrderForm')}
      />
      <Button
        icon="barcode-scan"
        title={t('home.scan')}
        onPress={() => navigation.navigate('Scan')}
      />
    </Split>
  );
  return (
    <Screen header={<Masthead />} footer={footer}>
      <Loaded query={useOverviewQuery()}>{overview => <HomeBody overview={overview} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: { flex: 1 },
  brandRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    // Offsets the height that the sync button's touch target adds.
    marginVertical: -4,
  },
});

import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { t } from '../../i18n';
import { SyncSection } from '../sync/SyncSection';
import { CompanySection } from './CompanySection';
import { PhoneSection } from './PhoneSection';
import { PricesSection } from './PricesSection';

export function SettingsScreen() {
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <PhoneSection />
        <SyncSection />
        <CompanySection />
        <PricesSection />
      </ScrollBody>
    </Screen>
  );
}

import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { t } from '../../i18n';
import { CompanySection } from './CompanySection';
import { PhoneSection } from './PhoneSection';
import { PricesSection } from './PricesSection';

export function SettingsScreen() {
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <PhoneSection />
        <CompanySection />
        <PricesSection />
      </ScrollBody>
    </Screen>
  );
}

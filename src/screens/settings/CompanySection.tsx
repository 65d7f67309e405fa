import { Badge } from '../../components/Badge';
import { NewPinSheet } from '../../components/gates/NewPinSheet';
import { useAskManager } from '../../components/gates/useAttempt';
import { IconDisc } from '../../components/Icon';
import { Card } from '../../components/layout';
import { Row, Rows } from '../../components/lists/Row';
import { Section } from '../../components/Section';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { showToast } from '../../components/toast';
import { t } from '../../i18n';
import { useLockManagerMutation, useManagerStatusQuery } from '../../store/manager';
import { useCompanyNameQuery } from '../../store/settings';
import { ExportLedgerRow } from '../reports/ExportLedgerRow';
import { CompanyNameSheet } from './CompanyNameSheet';

export function CompanySection() {
  const openSheet = useOpenSheet();
  const askManager = useAskManager();
  const name = useCompanyNameQuery().data ?? '';
  const { hasPin = true, isUnlocked = false } = useManagerStatusQuery().data ?? {};
  const [lock] = useLockManagerMutation();
  const toggle = isUnlocked ? 'lock' : 'unlock';

  async function setPin() {
    if (hasPin && !(await askManager())) return;
    if (await openSheet(NewPinSheet, { changing: hasPin }))
      showToast('done', t('settings.pin.saved'));
  }

  return (
    <Section title={t('settings.company.title')}>
      <Card flush>
        <Rows>
          <Row
            leading={<IconDisc name="domain" />}
            title={t('settings.company.name')}
            detail={name || t('settings.notSet')}
            onPress={async () => (await askManager()) && openSheet(CompanyNameSheet, { name })}
          />
          <Row
            leading={<IconDisc name="shield-key-outline" />}
            title={t('settings.pin.title')}
            badges={
              hasPin && (
                <Badge
                  tone={isUnlocked ? 'warning' : 'neutral'}
                  label={t(isUnlocked ? 'settings.pin.unlocked' : 'settings.pin.locked')}
                />
              )
            }
            detail={t(hasPin ? 'settings.pin.change' : 'settings.pin.none')}
            onPress={setPin}
          />
          {hasPin && (
            <Row
              leading={
                <IconDisc name={isUnlocked ? 'lock-outline' : 'lock-open-variant-outline'} />
              }
              title={t(`settings.pin.${toggle}`)}
              detail={t(`settings.pin.${toggle}Detail`)}
              chevron={false}
              onPress={() => (isUnlocked ? lock() : askManager())}
            />
          )}
          <ExportLedgerRow />
        </Rows>
      </Card>
    </Section>
  );
}

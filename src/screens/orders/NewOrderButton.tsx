import { Button } from '../../components/buttons/Button';
import type { Equipment, Site } from '../../domain/records';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';

export function NewOrderButton({ site, equipment }: { site: Site; equipment?: Equipment }) {
  const navigation = useAppNavigation();
  const deleted = [site, equipment].find(record => record?.deleted);
  return (
    <Button
      icon="plus"
      title={t('home.newOrder')}
      unavailable={deleted && t('refusals.recordDeleted', { name: deleted.name })}
      onPress={() =>
        navigation.navigate('OrderForm', { siteId: site.id, equipmentId: equipment?.id })
      }
    />
  );
}

import { IconDisc } from '../../components/Icon';
import { Row } from '../../components/lists/Row';
import type { Site } from '../../domain/records';
import { formatSiteName } from '../../i18n/words';
import { useAppNavigation } from '../../routes';

export function SiteLink({ id, name, address }: Pick<Site, 'id' | 'name' | 'address'>) {
  const navigation = useAppNavigation();
  return (
    <Row
      leading={<IconDisc name="office-building-outline" />}
      title={formatSiteName(name)}
      detail={address}
      onPress={() => navigation.navigate('Site', { siteId: id })}
    />
  );
}

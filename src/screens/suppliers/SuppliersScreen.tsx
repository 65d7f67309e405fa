import { useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { itemsOf, PagedList } from '../../components/lists/PagedList';
import { SearchBox } from '../../components/lists/SearchBox';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { useSupplierAccountsInfiniteQuery } from '../../store/suppliers';
import { SupplierRow } from './rows';
import { useAddSupplier } from './useAddSupplier';

export function SuppliersScreen() {
  const navigation = useAppNavigation();
  const addSupplier = useAddSupplier();
  const [search, setSearch] = useState('');
  const query = useSupplierAccountsInfiniteQuery(search);
  const count = itemsOf(query).length;

  async function add() {
    const supplier = await addSupplier();
    if (supplier) navigation.navigate('Supplier', { supplierId: supplier.id });
  }

  const controls = (
    <>
      <SearchBox placeholder={t('suppliers.search')} value={search} onChange={setSearch} />
      {count > 0 && (
        <Text variant="note" color="muted">
          {t(query.hasNextPage ? 'suppliers.countSoFar' : 'suppliers.count', { count })}
        </Text>
      )}
    </>
  );
  return (
    <Screen
      title={t('suppliers.title')}
      action={<Button compact icon="plus" title={t('common.add')} onPress={add} />}
    >
      <PagedList
        query={query}
        controls={controls}
        renderRow={supplier => <SupplierRow supplier={supplier} />}
        none={{
          ...t('suppliers.none', { returnObjects: true }),
          icon: 'truck-outline',
          action: { icon: 'plus', title: t('pickers.supplier.add'), onPress: add },
        }}
        onClear={search !== '' && (() => setSearch(''))}
      />
    </Screen>
  );
}

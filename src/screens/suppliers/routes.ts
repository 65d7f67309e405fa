import type { Screens } from '../../routes';
import { OutstandingScreen } from './OutstandingScreen';
import { PurchaseScreen } from './PurchaseScreen';
import { PurchasesScreen } from './PurchasesScreen';
import { SupplierScreen } from './SupplierScreen';
import { SuppliersScreen } from './SuppliersScreen';

export const supplierScreens = {
  Suppliers: SuppliersScreen,
  Supplier: SupplierScreen,
  Outstanding: OutstandingScreen,
  Purchases: PurchasesScreen,
  Purchase: PurchaseScreen,
} satisfies Screens;

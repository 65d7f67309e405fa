import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { CylinderFilter } from './database/cylinders';
import type { EntryFilter } from './database/entries';
import type { PurchaseKey } from './database/purchases';
import type { OutstandingFilter } from './database/suppliers';
import type { OrderStatus } from './domain/records';
import type { LineKind } from './services/lines';

/** Every screen and what it is opened with. Routes carry ids, never whole records. */
export type RouteParams = {
  Home: undefined;
  Alerts: undefined;
  Scan: undefined;

  Cylinders: { filter?: CylinderFilter } | undefined;
  Cylinder: { cylinderId: string };
  NewCylinder: { tag?: string } | undefined;
  EditCylinder: { cylinderId: string };
  Entries: { title: string; filter: EntryFilter };
  Entry: { entryId: string };

  Refrigerants: undefined;
  Refrigerant: { refrigerantId: string };

  Sites: undefined;
  Site: { siteId: string };
  Equipment: { equipmentId: string };

  Orders: { siteId?: string; status?: OrderStatus } | undefined;
  Order: { orderId: string };
  /** With `orderId`, it adds lines to that open order. With `resume`, it opens the unfinished one. */
  OrderForm:
    | {
        orderId?: string;
        siteId?: string;
        equipmentId?: string;
        cylinderId?: string;
        kind?: LineKind;
        resume?: boolean;
      }
    | undefined;

  Suppliers: undefined;
  Supplier: { supplierId: string };
  Outstanding: OutstandingFilter;
  Purchases: { supplierId: string };
  Purchase: PurchaseKey;
  ReceiveStock: { supplierId?: string } | undefined;

  Reports: undefined;
  ComplianceReport: undefined;
  UsageReport: undefined;
  LeakReport: undefined;
  InventoryReport: undefined;
  RevenueReport: undefined;
  RentalReport: undefined;

  Settings: undefined;
  Sync: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = StaticScreenProps<RouteParams[Name]>;

/** A feature's screens, each checked against the parameters of its route. */
export type Screens = { [Name in keyof RouteParams]?: ComponentType<ScreenProps<Name>> };

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<RouteParams>>();

import type { ComponentType } from 'react';
import type { Tile } from '../../../components/buttons/Tiles';
import { ACTION_LOOKS } from '../../../components/records/entryWords';
import { useOpenSheet } from '../../../components/sheets/SheetHost';
import type { CylinderView } from '../../../database/cylinders';
import { obstacleTo, type OfferedAction } from '../../../domain/obstacles';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes';
import type { CylinderAction } from '../../../store/cylinderActions';
import type { ActionProps } from './ActionSheet';
import { ChangeGasSheet } from './ChangeGasSheet';
import { ReclaimSheet } from './ReclaimSheet';
import { ReturnSheet } from './ReturnSheet';
import { TransferSheet } from './TransferSheet';
import { WeighSheet } from './WeighSheet';
import { MarkEmptySheet, RetireSheet } from './writeOffSheets';

const SHEETS: Record<CylinderAction, ComponentType<ActionProps>> = {
  weigh: WeighSheet,
  transfer: TransferSheet,
  return: ReturnSheet,
  reclaim: ReclaimSheet,
  empty: MarkEmptySheet,
  retire: RetireSheet,
  gas: ChangeGasSheet,
};

/** Gives an action as the props of a tile or a button, with the reason if it cannot apply. */
export function useCylinderActions(cylinder: CylinderView) {
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const { id: cylinderId, tag, netLb, limitLb, refrigerantCode: heldGas } = cylinder;

  return (action: OfferedAction): Tile => {
    const obstacle = obstacleTo(action, cylinder);
    return {
      title: t(`cylinders.actions.${action}.title`),
      icon: ACTION_LOOKS[action].icon,
      unavailable:
        obstacle && t(`cylinders.obstacles.${obstacle}`, { tag, netLb, limitLb, heldGas }),
      onPress: () =>
        action === 'charge' || action === 'recover'
          ? navigation.navigate('OrderForm', { cylinderId, kind: action })
          : openSheet(SHEETS[action], { cylinder }),
    };
  };
}

import { useAskManager } from '../../components/gates/useAttempt';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { SupplierSheet } from './SupplierSheet';

/** Asks for the PIN, then for the new supplier. Gives nothing on a cancel. */
export function useAddSupplier() {
  const openSheet = useOpenSheet();
  const askManager = useAskManager();
  return async () => ((await askManager()) ? openSheet(SupplierSheet, {}) : undefined);
}

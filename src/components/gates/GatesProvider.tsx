import { useMemo, type ReactNode } from 'react';
import { useCheckManagerMutation } from '../../store/manager';
import { useOpenSheet } from '../sheets/SheetHost';
import { NewPinSheet } from './NewPinSheet';
import { TechnicianSheet } from './TechnicianSheet';
import { UnlockSheet } from './UnlockSheet';
import { GatesContext, type Gates } from './useAttempt';

export function GatesProvider({ children }: { children?: ReactNode }) {
  const openSheet = useOpenSheet();
  const [checkManager] = useCheckManagerMutation();
  const gates = useMemo<Gates>(
    () => ({
      needsTechnician: async () => (await openSheet(TechnicianSheet, {})) === true,
      async needsPin() {
        const { isUnlocked, hasPin } = await checkManager().unwrap();
        return (
          isUnlocked ||
          (await (hasPin ? openSheet(UnlockSheet, {}) : openSheet(NewPinSheet, {}))) === true
        );
      },
    }),
    [openSheet, checkManager],
  );
  return <GatesContext value={gates}>{children}</GatesContext>;
}

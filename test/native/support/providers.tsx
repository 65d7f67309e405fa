import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { SheetHost, SheetLayers } from '../../../src/components/sheets/SheetHost';
import { PlatformContext } from '../../../src/hooks/usePlatform';
import { onBackButton } from '../../../src/native/backButton';
import type { Platform } from '../../../src/platform';
import { Appearance } from '../../../src/shell/Appearance';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const platform = { onBackButton } as Platform;

/** The contexts that a component needs to render and to open sheets, without a journal. */
export function UiProviders({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <PlatformContext value={platform}>
        <Appearance mode="light">
          <SheetHost>
            <SheetLayers>{children}</SheetLayers>
          </SheetHost>
        </Appearance>
      </PlatformContext>
    </SafeAreaInsetsContext>
  );
}

import type { ReactNode } from 'react';
import { GatesProvider } from '../components/gates/GatesProvider';
import { SheetHost, SheetLayers } from '../components/sheets/SheetHost';

/** Lies around the navigator, so that sheets cover every screen and can navigate too. */
export function Overlays({ children }: { children: ReactNode }) {
  return (
    <SheetHost>
      <GatesProvider>
        <SheetLayers>{children}</SheetLayers>
      </GatesProvider>
    </SheetHost>
  );
}

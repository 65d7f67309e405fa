import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

/** What every sheet is given. Closing with no result is a cancel. */
export interface SheetProps<Result> {
  close: (result?: Result) => void;
}

type ResultOf<Props> = Props extends { close: (result?: infer Result) => void } ? Result : never;

type OpenSheet = <Props extends SheetProps<never>>(
  sheet: ComponentType<Props>,
  props: Omit<Props, 'close'>,
) => Promise<ResultOf<Props> | undefined>;

const OpenSheetContext = createContext<OpenSheet>(() =>
  Promise.reject(new Error('No SheetHost above')),
);

/** `const site = await openSheet(SitePicker, {})`. Sheets stack, so one may open another. */
export const useOpenSheet = () => useContext(OpenSheetContext);

type Layer = { key: number; sheet: ReactNode };

const LayersContext = createContext<Layer[]>([]);

/** Holds the open sheets, which `SheetLayers` draws further down. */
export function SheetHost({ children }: { children?: ReactNode }) {
  const [layers, setLayers] = useState<Layer[]>([]);
  const showing = useRef(new Set<unknown>());
  const opened = useRef(0);

  const open = useCallback(function open<Props extends SheetProps<never>>(
    Component: ComponentType<Props>,
    props: Omit<Props, 'close'>,
  ) {
    return new Promise<ResultOf<Props> | undefined>(resolve => {
      // A double tap opens one sheet.
      if (showing.current.has(Component)) return resolve(undefined);
      showing.current.add(Component);
      const key = ++opened.current;
      function close(result?: ResultOf<Props>) {
        showing.current.delete(Component);
        setLayers(present => present.filter(layer => layer.key !== key));
        resolve(result);
      }
      Keyboard.dismiss();
      const sheet = <Component {...({ ...props, close } as SheetProps<never> as Props)} />;
      setLayers(present => [...present, { key, sheet }]);
    });
  }, []);

  return (
    <OpenSheetContext value={open}>
      <LayersContext value={layers}>{children}</LayersContext>
    </OpenSheetContext>
  );
}

/**
 * Draws sheets above the screens. They are plain views, not native modals, because iOS cannot
 * present one modal beside another, and a save inside a sheet may have to ask for the PIN.
 */
export function SheetLayers({ children }: { children: ReactNode }) {
  const layers = useContext(LayersContext);
  return (
    <>
      <View aria-hidden={layers.length > 0} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {layers.map(({ key, sheet }, index) => (
        <View
          key={key}
          aria-hidden={index < layers.length - 1}
          collapsable={false}
          style={styles.layer}
        >
          {sheet}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
});

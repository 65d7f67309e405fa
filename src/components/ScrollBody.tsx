import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLUMN, GUTTER } from '../theme';
import { useFocusInSight } from './useFocusInSight';

const MARGIN_ABOVE_REVEALED = 24;
const SAME_BATCH_MS = 50;

/** Scrolls a view into sight. Of those that ask at once, the topmost wins. */
export const RevealContext = createContext<(view: View) => void>(() => undefined);

/** The scrolling body of a screen or a sheet, with its gutters and gaps. */
export function ScrollBody({ children }: { children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const tops = useRef<number[]>([]);
  const { scrollerProps, contentProps } = useFocusInSight(scroller, content);

  const reveal = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top) => {
      if (tops.current.push(top) > 1) return;
      setTimeout(() => {
        const y = Math.min(...tops.current.splice(0)) - MARGIN_ABOVE_REVEALED;
        scroller.current?.scrollTo({ y: Math.max(y, 0) });
      }, SAME_BATCH_MS);
    });
  }, []);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...scrollerProps}>
      <View ref={content} collapsable={false} style={styles.content} {...contentProps}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN, gap: 12, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER },
});

import { useRef, type RefObject } from 'react';
import type { FocusEvent, ScrollView, ScrollViewProps, View, ViewProps } from 'react-native';

// Room for a hint, an error or a live result.
const MARGIN_BELOW_FOCUSED = 68;

/** Keeps the field being typed in above the keyboard, which rises only after it is focused. */
export function useFocusInSight(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): { scrollerProps: ScrollViewProps; contentProps: ViewProps } {
  const focused = useRef<FocusEvent['target']>(null);
  const sight = useRef({ top: 0, height: 0 });

  function resize(height: number) {
    const hasShrunk = height < sight.current.height;
    sight.current.height = height;
    if (!hasShrunk || !content.current) return;
    focused.current?.measureLayout(content.current, (_left, top, _width, fieldHeight) => {
      const y = Math.min(top + fieldHeight + MARGIN_BELOW_FOCUSED - height, top);
      if (y > sight.current.top) scroller.current?.scrollTo({ y });
    });
  }

  return {
    scrollerProps: {
      onLayout: ({ nativeEvent }) => resize(nativeEvent.layout.height),
      onScroll: ({ nativeEvent }) => (sight.current.top = nativeEvent.contentOffset.y),
      scrollEventThrottle: 16,
    },
    contentProps: {
      onFocus: ({ target }) => (focused.current = target),
      onBlur: () => (focused.current = null),
    },
  };
}

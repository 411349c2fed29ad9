import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** Leaves room for a floating header. */
const CLEARANCE = 76;

// React Native's types leave this method out.
type Scroller = ScrollView & { getInnerViewRef(): View };

/** Scrolls a `Screen` to a part of it. Give the part's view `ref={mark(name)}`. */
export function useReveal<Name extends string>() {
  const scrollRef = useRef<Scroller>(null);
  const parts = useRef(new Map<Name, View | null>());
  return {
    scrollRef,
    mark: (name: Name) => (view: View | null) => void parts.current.set(name, view),
    reveal(name: Name) {
      const scroller = scrollRef.current;
      if (!scroller) return;
      parts.current.get(name)?.measureLayout(scroller.getInnerViewRef(), (_, top) => {
        scroller.scrollTo({ y: Math.max(0, top - CLEARANCE) });
      });
    },
  };
}

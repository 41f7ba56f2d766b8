import { createContext, type RefObject, useCallback, useContext, useEffect, useRef, useState } from 'react';
import type { ScrollViewProps, View } from 'react-native';

const MARGIN = 16;

type Reveal = (part: View) => void;

/** Outside a scrolling column, there is nothing to reveal. */
export const RevealContext = createContext<Reveal>(() => undefined);

interface Scroller {
  scrollTo(place: { y: number; animated: boolean }): void;
}

export interface Revealer {
  /** For the scroll view. */
  scrolling: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'scrollEventThrottle'> & {
    ref(view: Scroller | null): void;
  };
  /** For the one view inside it. */
  setContent(view: View | null): void;
  /** For `RevealContext`. */
  reveal: Reveal;
}

function createRevealer(): Revealer {
  let scroller: Scroller | null = null;
  let content: View | null = null;
  const inView = { top: 0, height: 0 };

  function scrollTo(top: number, height: number): void {
    if (top >= inView.top && top + height <= inView.top + inView.height) return;
    scroller?.scrollTo({ y: Math.max(0, top - MARGIN), animated: false });
  }

  return {
    scrolling: {
      ref: (view) => void (scroller = view),
      onScroll: ({ nativeEvent }) => void (inView.top = nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent }) => void (inView.height = nativeEvent.layout.height),
      scrollEventThrottle: 16,
    },
    setContent: (view) => void (content = view),
    reveal: (part) => content && part.measureLayout(content, (_left, top, _width, height) => scrollTo(top, height)),
  };
}

/** Lets the parts of a scrolling column bring themselves into view. */
export function useRevealer(): Revealer {
  return useState(createRevealer)[0];
}

/** A ref for a view, and the function that scrolls to it unless all of it is in view. */
export function useReveal(): [RefObject<View | null>, () => void] {
  const part = useRef<View>(null);
  const reveal = useContext(RevealContext);
  return [part, useCallback(() => void (part.current && reveal(part.current)), [reveal])];
}

/** For a form's field that takes no focus: where the form would focus it, the view is scrolled to. */
export function useRevealAsFocus(register: (target: { focus(): void }) => void): RefObject<View | null> {
  const [part, reveal] = useReveal();
  useEffect(() => void register({ focus: reveal }), [register, reveal]);
  return part;
}

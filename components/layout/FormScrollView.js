import {createContext, useCallback, useContext, useEffect, useRef} from 'react';
import {ScrollView} from 'react-native';

import {SPACING} from '../../styles/metrics';

const RevealContext = createContext(null);

/** Returns a ref for a view that scrolls into view each time `message` changes to some text. */
export function useRevealRef(message) {
  const revealView = useContext(RevealContext);
  const viewRef = useRef(null);
  useEffect(() => {
    if (message) {
      revealView?.(viewRef.current);
    }
  }, [message, revealView]);
  return viewRef;
}

/** A scroll view that takes taps while the keyboard is open, and reveals its error messages. */
export function FormScrollView(props) {
  const scrollRef = useRef(null);
  const viewportRef = useRef({offset: 0, height: 0});

  const revealView = useCallback(view => {
    const contentView = scrollRef.current.getInnerViewRef();
    view.measureLayout(contentView, (_x, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + SPACING.sm - viewport.height;
      if (top < viewport.offset || minOffset > viewport.offset) {
        const y = Math.max(0, Math.min(top, minOffset));
        scrollRef.current?.scrollTo({y, animated: false});
      }
    });
  }, []);

  return (
    <RevealContext value={revealView}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={event => {
          viewportRef.current.offset = event.nativeEvent.contentOffset.y;
        }}
        onLayout={event => {
          viewportRef.current.height = event.nativeEvent.layout.height;
        }}
        {...props}
      />
    </RevealContext>
  );
}

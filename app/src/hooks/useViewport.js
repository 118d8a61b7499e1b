import { useState } from 'react';
import { createStore } from 'zustand';

const createViewport = () => {
  const store = createStore(() => ({ top: 0, height: 0 }));
  let scrollView = null;

  return {
    store,
    scrollTo: (y) => scrollView?.scrollTo({ y, animated: false }),

    /** Tells `onMeasured(top, height)` where a view lies in the scrolled content. */
    measure: (view, onMeasured) => {
      const content = scrollView?.getInnerViewRef();
      if (content) view?.measureLayout(content, (_left, top, _width, height) => onMeasured(top, height));
    },

    screenProps: {
      scrollRef: (view) => {
        scrollView = view;
      },
      scrollProps: {
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) => store.setState({ top: nativeEvent.contentOffset.y }),
        onLayout: ({ nativeEvent }) => store.setState({ height: nativeEvent.layout.height }),
      },
    },
  };
};

/** The part of a Screen's content that is in view. Spread its `screenProps` on that Screen. Scrolling redraws nothing. */
export const useViewport = () => useState(createViewport)[0];

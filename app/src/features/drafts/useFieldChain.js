import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand';

// Room for a card's title above its fields, and for its totals and the next card's edge below them.
const CLEAR_ABOVE_DP = 72;
const CLEAR_BELOW_DP = 64;

const everyField = () => true;

const createFieldChain = () => {
  const store = createStore(() => ({
    order: [],
    isStop: everyField,
    current: null,
    isTyping: false,
    awaited: null,
    furthestIndex: 0,
  }));
  const inputs = new Map();
  const viewport = { top: 0, height: 0 };
  let scrollView = null;

  const reveal = (name) => {
    const content = scrollView?.getInnerViewRef();
    if (!content) return;
    inputs.get(name)?.measureLayout(content, (_left, top, _width, height) => {
      const isClear =
        top - CLEAR_ABOVE_DP >= viewport.top &&
        top + height + CLEAR_BELOW_DP <= viewport.top + viewport.height;
      const above = Math.min(CLEAR_ABOVE_DP, (viewport.height - height) / 2);
      if (!isClear) scrollView?.scrollTo({ y: Math.max(0, top - above), animated: false });
    });
  };

  const moveTo = (name, changes) =>
    store.setState(({ order, furthestIndex }) => ({
      current: name,
      furthestIndex: Math.max(furthestIndex, order.indexOf(name)),
      ...changes,
    }));

  // A long form is drawn in parts, so a field may be asked for before it is there.
  const focus = (name) => {
    moveTo(name, { awaited: inputs.has(name) ? null : name });
    inputs.get(name)?.focus();
    reveal(name);
  };

  const stopTyping = () => {
    inputs.get(store.getState().current)?.blur();
    store.setState({ isTyping: false, awaited: null });
  };

  const step = (from, by) => {
    const { order, isStop } = store.getState();
    let index = order.indexOf(from) + by;
    while (order[index] && !isStop(order[index])) index += by;
    if (order[index]) focus(order[index]);
    else if (by > 0) stopTyping();
  };

  return {
    store,
    focus,
    stopTyping,
    focusAfter: (name) => step(name, 1),
    next: () => step(store.getState().current, 1),
    previous: () => step(store.getState().current, -1),
    scrollToTop: () => scrollView?.scrollTo({ y: 0, animated: false }),

    /** Joins an input to the chain, and returns how to part them. */
    register: (name, input) => {
      inputs.set(name, input);
      if (store.getState().awaited === name) focus(name);
      return () => inputs.delete(name);
    },

    noteFocus: (name) => {
      moveTo(name, { isTyping: true, awaited: null });
      reveal(name);
    },

    /** Spread on the Screen, so that the chain can keep its field in view. */
    screenProps: {
      scrollRef: (view) => {
        scrollView = view;
      },
      scrollProps: {
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) => {
          viewport.top = nativeEvent.contentOffset.y;
        },
        onLayout: ({ nativeEvent }) => {
          viewport.height = nativeEvent.layout.height;
          if (store.getState().isTyping) reveal(store.getState().current);
        },
      },
    },
  };
};

/** Moves the focus through the fields of `order` for which `isStop` holds, with the keyboard open. Keep both stable. */
export const useFieldChain = (order, isStop = everyField) => {
  const [chain] = useState(createFieldChain);
  useEffect(() => chain.store.setState({ order, isStop }), [chain, order, isStop]);
  useEffect(() => {
    // Android's Back closes the keyboard and leaves the field focused.
    const subscription = Keyboard.addListener('keyboardDidHide', chain.stopTyping);
    return () => subscription.remove();
  }, [chain]);
  return chain;
};

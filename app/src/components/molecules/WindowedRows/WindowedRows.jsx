import { startTransition, useEffect, useRef, useState } from 'react';
import { Dimensions, View } from 'react-native';
import { memoPerLanguage } from '@/hooks/language';
import { edgesOf, partsOf, rowsBetween } from './rows';
import { styles } from './styles';

const MARGIN_DP = 250;
// Until the list is measured. The header and whatever lies above the list take the rest.
const SHARE_OF_WINDOW = 0.8;

const Row = memoPerLanguage(({ item, renderItem }) => renderItem(item));

/**
 * A long list inside a scrolling Screen, of which only the rows near the `viewport` and near `keptIndex` are drawn.
 * `rowHeight` is a first guess. FlashList will not do for a form: it reuses inputs, which could carry a keystroke
 * to another row, it drops the focused one, and its rows are not in the order that Tab and screen readers follow.
 */
const WindowedRows = ({ viewport, items, keyOf, renderItem, rowHeight, keptIndex, style }) => {
  const list = useRef(null);
  const [heights] = useState(() => new Map());
  const [usualHeight, setUsualHeight] = useState(rowHeight);
  const measureEdges = () => edgesOf(items.map((item) => heights.get(keyOf(item)) ?? usualHeight));
  const edges = measureEdges();
  const [inView, setInView] = useState(() =>
    rowsBetween(edges, 0, Dimensions.get('window').height * SHARE_OF_WINDOW),
  );
  const kept =
    keptIndex >= 0 ? rowsBetween(edges, edges[keptIndex] - MARGIN_DP, edges[keptIndex + 1] + 1) : [];

  const follow = () =>
    viewport.measure(list.current, (listTop, listHeight) => {
      // In a browser, a screen beneath another measures nothing.
      if (listHeight === 0) return;
      const { top, height } = viewport.store.getState();
      const from = top - listTop;
      const needed = rowsBetween(measureEdges(), from - MARGIN_DP, from + height + MARGIN_DP);
      if (needed.some((index) => !inView.includes(index))) startTransition(() => setInView(needed));
    });
  useEffect(() => viewport.store.subscribe(follow));

  const drawRow = (item, index) => {
    const noteHeight = ({ nativeEvent: { layout } }) => {
      if (layout.height === 0) return;
      heights.set(keyOf(item), layout.height);
      if (index === 0) setUsualHeight(layout.height);
    };
    return (
      <View key={keyOf(item)} onLayout={noteHeight}>
        <Row item={item} renderItem={renderItem} />
      </View>
    );
  };

  return (
    <View ref={list} onLayout={follow} style={[styles.list, style]}>
      {partsOf(edges, [...inView, ...kept]).map(({ index, gap }, place) =>
        gap ? <View key={place} style={[styles.gap, { height: gap }]} /> : drawRow(items[index], index),
      )}
    </View>
  );
};

export default WindowedRows;

import { Platform, StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // A browser measures every child of a flex column again at each keystroke, but only the changed one of a block.
  list: { ...Platform.select({ web: { display: 'block' } }) },
  // A browser that held its place by a gap would follow the gap's edge as rows replace it.
  gap: { ...Platform.select({ web: { overflowAnchor: 'none' } }) },
});

import { StyleSheet, Text } from 'react-native';
import { glyphs } from 'web-fonts';

const styles = StyleSheet.create({
  glyph: { fontFamily: 'ionicons', fontWeight: 'normal', fontStyle: 'normal', userSelect: 'none' },
});

// The width holds the icon's place until its font arrives.
const Glyph = ({ name, size, color, style, ...props }) => (
  <Text style={[styles.glyph, { fontSize: size, minWidth: size, color }, style]} {...props}>
    {name in glyphs ? String.fromCodePoint(glyphs[name]) : null}
  </Text>
);

export default Glyph;

import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { layOutBars } from './layout';
import { looks } from './styles';

/** `bars` are `{ key, cents, solid }`, with null cents for an empty day. `label` says the same in words. */
const ProfitBars = ({ bars, label, height, inverse }) => {
  const look = inverse ? looks.inverse : looks.plain;
  const { zeroY, bars: boxes } = layOutBars(
    bars.map(({ cents }) => cents),
    height,
  );
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={height}>
        <Line x1="0" x2="100%" y1={zeroY} y2={zeroY} {...look.zeroLine} />
        {bars.map(({ key, cents, solid }, index) =>
          cents === null ? null : <Rect key={key} rx={2} {...boxes[index]} {...look.bar(cents < 0, solid)} />,
        )}
      </Svg>
    </View>
  );
};

export default ProfitBars;

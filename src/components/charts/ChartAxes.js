import { G, Line, Text as SvgText } from 'react-native-svg';

import { colors } from '../../styles/colors';
import { fontFamilies, textVariants } from '../../styles/typography';

const LABEL_PROPS = {
  fill: colors.mutedText,
  fontFamily: fontFamilies.regular,
  fontSize: textVariants.micro.fontSize,
};

export function ChartAxes({ scale, ticks, labels }) {
  return (
    <>
      {ticks.map(({ value, text }) => (
        <G key={value}>
          <Line
            x1={scale.left}
            x2={scale.right}
            y1={scale.getY(value)}
            y2={scale.getY(value)}
            stroke={value === 0 ? colors.border : colors.mutedBackground}
          />
          <SvgText x={0} y={scale.getY(value) + 4} {...LABEL_PROPS}>
            {text}
          </SvgText>
        </G>
      ))}
      {labels.map(({ index, text, x }) => (
        <SvgText key={index} x={x} y={scale.bottom + 16} textAnchor="middle" {...LABEL_PROPS}>
          {text}
        </SvgText>
      ))}
    </>
  );
}

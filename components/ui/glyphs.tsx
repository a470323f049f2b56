import { Circle, Path, Rect } from 'react-native-svg';

/** What Feather lacks, drawn on its 24-point grid. */
export const OWN_GLYPHS = {
  gauge: (
    <>
      <Circle cx={12} cy={12} r={10} />
      <Circle cx={12} cy={12} r={0.9} />
      <Path d="M12 12l4.2-4.2M6 12h.01M7.8 7.8h.01M12 6h.01M18 12h.01M8.8 16.6q1.9-.4 3.2.9 1.3-1.3 3.2-.9" />
    </>
  ),
  scan: (
    <>
      <Rect x={3} y={3} width={7} height={7} rx={1.5} />
      <Rect x={14} y={3} width={7} height={7} rx={1.5} />
      <Rect x={3} y={14} width={7} height={7} rx={1.5} />
      <Path d="M14 17v-3h3M21 18v3h-3M21 14h.01M14 21h.01M17.5 17.5h.01M6.5 6.5h.01M17.5 6.5h.01M6.5 17.5h.01" />
    </>
  ),
};

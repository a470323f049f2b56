import { Circle, Path, Rect } from 'react-native-svg';

/** What Feather lacks, drawn on its 24-point grid. */
export const OWN_GLYPHS = {
  gauge: (
    <>
      <Circle cx={12} cy={12} r={10} />
      <Circle cx={12} cy={12.5} r={1} />
      <Path d="M12 12.5l3.6-4.7M6.2 12h.01M7.9 7.9h.01M12 6.2h.01M17.8 12h.01M9 17.5h6" />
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

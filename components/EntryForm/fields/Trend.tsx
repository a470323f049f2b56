import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Polyline, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';
import type { FieldDef } from '@/models/application';
import { formatNumber, LOCAL_DECIMAL_MARK } from '@/models/numbers';
import { isOutOfRange } from '@/models/readings';

const WIDTH = 116;
const HEIGHT = 36;
const DOT = 4;

interface Props {
  field: FieldDef;
  /** Oldest first, and at least one. */
  values: number[];
}

/** A line through the readings, over the band between the warning limits. */
export function Trend({ field, values }: Props): ReactNode {
  const { colors } = useTheme();
  const { warnMin, warnMax } = field;
  const limits = [warnMin, warnMax].filter((limit) => limit !== undefined);
  const low = Math.min(...values, ...limits);
  const high = Math.max(...values, ...limits);
  const step = (WIDTH - 2 * DOT) / Math.max(1, values.length - 1);
  const x = (index: number): number => WIDTH - DOT - (values.length - 1 - index) * step;
  const y = (value: number): number =>
    DOT + (HEIGHT - 2 * DOT) * (high > low ? (high - value) / (high - low) : 0.5);
  const bandTop = warnMax === undefined ? 0 : y(warnMax);
  const bandBottom = warnMin === undefined ? HEIGHT : y(warnMin);
  const latest = values.at(-1) ?? low;
  const spoken = values.map((value) => formatNumber(value, LOCAL_DECIMAL_MARK)).join('; ');

  return (
    <View accessible role="img" aria-label={`Trend: ${spoken}`}>
      <Svg width={WIDTH} height={HEIGHT}>
        {limits.length > 0 && (
          <Rect
            y={bandTop}
            width={WIDTH}
            height={bandBottom - bandTop}
            rx={DOT}
            fill={colors.successTint}
          />
        )}
        <Polyline
          points={values.map((value, index) => `${x(index)},${y(value)}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={WIDTH - DOT}
          cy={y(latest)}
          r={DOT}
          fill={isOutOfRange(field, latest) ? colors.warning : colors.accent}
        />
      </Svg>
    </View>
  );
}

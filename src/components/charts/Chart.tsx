import { scaleLinear } from 'd3-scale';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import type { ChartScales, IndexLabel, ValueAxis } from './axes';
import { AxisLabels, estimateValueAxisWidth, Readout } from './ChartLabels';
import { usePointSelection } from './usePointSelection';

interface ChartProps {
  height: number;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  pointCount: number;
  /** Gives each point a band of equal width, for bars. */
  hasBands?: boolean;
  valueAxis: ValueAxis;
  indexLabels: readonly IndexLabel[];
  describePoint: (index: number) => string;
  /** Where the marker sits: on the selected point, or else on the last. Null hides it. */
  getMarkerValue?: (index: number) => number | null;
  /** Returns the SVG elements of the data. */
  renderMarks: (scales: ChartScales) => ReactNode;
}

const MARKER_RADIUS = 5;
const PLOT_INSETS = { top: 10, bottom: 26, left: MARKER_RADIUS + 1 };
/** The screen's gutter and the card's padding on both sides; it sizes the first frame. */
const EXPECTED_MARGIN = 4 * spacing.lg;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The grid, labels, point selection and accessibility that every chart shares. */
export function Chart(props: ChartProps) {
  const { height, pointCount, hasBands, valueAxis, describePoint, renderMarks } = props;
  const colors = useColors();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const dimensions = useWindowDimensions();
  // A hidden screen measures 0.
  const width = measuredWidth || dimensions.width - EXPECTED_MARGIN;
  const plotRight = width - estimateValueAxisWidth(valueAxis, dimensions.fontScale);
  const plotBottom = height - PLOT_INSETS.bottom;

  const scales = useMemo(() => {
    const bandPadding = hasBands ? 0.5 : 0;
    return {
      x: scaleLinear([-bandPadding, pointCount - 1 + bandPadding], [PLOT_INSETS.left, plotRight]),
      y: scaleLinear(valueAxis.domain, [plotBottom, PLOT_INSETS.top]),
    };
  }, [hasBands, pointCount, plotRight, plotBottom, valueAxis]);
  // A drag renders the chart on each step, and the marks do not depend on the selection.
  const marks = useMemo(() => renderMarks(scales), [renderMarks, scales]);

  const selection = usePointSelection(pointCount, (x) => scales.x.invert(x));
  const activeIndex = selection.selectedIndex ?? pointCount - 1;
  const activeX = scales.x(activeIndex);
  const markerValue = props.getMarkerValue?.(activeIndex) ?? null;
  const isSelecting = selection.selectedIndex !== null;

  return (
    <GestureDetector gesture={selection.gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selection.handleAccessibilityAction}
        aria-label={props.summary}
        aria-valuemin={0}
        aria-valuemax={pointCount - 1}
        aria-valuenow={activeIndex}
        aria-valuetext={describePoint(activeIndex)}
        onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
        style={{ height }}
      >
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {valueAxis.ticks.map(({ value }) => {
            const y = scales.y(value);
            return <Line key={value} x2={plotRight} y1={y} y2={y} stroke={colors.divider} />;
          })}
          {marks}
          {isSelecting && (
            <Line x1={activeX} x2={activeX} y2={plotBottom} stroke={colors.textSecondary} />
          )}
          {markerValue !== null && (
            <Circle
              cx={activeX}
              cy={scales.y(markerValue)}
              r={MARKER_RADIUS}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={2}
            />
          )}
        </Svg>
        <AxisLabels scales={scales} valueAxis={valueAxis} indexLabels={props.indexLabels} />
        {isSelecting && <Readout text={describePoint(activeIndex)} />}
      </View>
    </GestureDetector>
  );
}

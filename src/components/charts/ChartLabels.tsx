import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, radii, typography } from '../../theme/tokens';
import { Caption, Text, type TextProps } from '../base/Text';
import type { ChartScales, IndexLabel, ValueAxis } from './axes';

const LABEL_LINE_HEIGHT = 14;
const LABEL_CHARACTER_WIDTH = 6.5;
const VALUE_LABEL_GAP = 10;
const INDEX_LABEL_WIDTH = 110;
const INDEX_LABEL_LAYOUTS = {
  start: { offset: 0, align: 'left' },
  center: { offset: INDEX_LABEL_WIDTH / 2, align: 'center' },
  end: { offset: INDEX_LABEL_WIDTH, align: 'right' },
} as const;

/** The width of the value labels and of their gap to the plot. */
export function estimateValueAxisWidth({ ticks }: ValueAxis, fontScale: number): number {
  const characterCount = Math.max(...ticks.map((tick) => tick.label.length));
  const scale = Math.min(fontScale, COMPACT_FONT_SCALE_LIMIT);
  return characterCount * LABEL_CHARACTER_WIDTH * scale + VALUE_LABEL_GAP;
}

function AxisLabel({ style, ...props }: TextProps) {
  return (
    <Caption
      {...props}
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={[useStyles().axisLabel, style]}
    />
  );
}

interface AxisLabelsProps {
  scales: ChartScales;
  valueAxis: ValueAxis;
  indexLabels: readonly IndexLabel[];
}

export function AxisLabels({ scales, valueAxis, indexLabels }: AxisLabelsProps) {
  return (
    <>
      {valueAxis.ticks.map(({ value, label }) => (
        <AxisLabel key={value} style={{ right: 0, top: scales.y(value) - LABEL_LINE_HEIGHT / 2 }}>
          {label}
        </AxisLabel>
      ))}
      {indexLabels.map(({ index, label, align }) => {
        const layout = INDEX_LABEL_LAYOUTS[align ?? 'center'];
        const left = scales.x(index) - layout.offset;
        return (
          <AxisLabel
            key={index}
            align={layout.align}
            style={{ left, bottom: 0, width: INDEX_LABEL_WIDTH }}
          >
            {label}
          </AxisLabel>
        );
      })}
    </>
  );
}

/** Describes the selected data point above the plot, where the finger does not cover it. */
export function Readout({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.readout}>
      <Text
        variant="captionStrong"
        color="onInverseSurface"
        align="center"
        isTabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  axisLabel: {
    position: 'absolute',
    fontSize: typography.badge.fontSize,
    lineHeight: LABEL_LINE_HEIGHT,
  },
  readout: {
    position: 'absolute',
    top: -spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.inverseSurface,
  },
}));

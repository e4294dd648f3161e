import { daysInWeek } from 'date-fns/constants';
import { line } from 'd3-shape';
import { Path } from 'react-native-svg';

import { createDateLabels, createValueAxis, type ChartScales } from '../../components/charts/axes';
import { Chart } from '../../components/charts/Chart';
import { ReferenceLineMark } from '../../components/charts/marks';
import type { DateRange } from '../../domain/dates';
import { isAveragedDay, type IntakeDay } from '../../domain/intakeSummary';
import { joinDetails } from '../../localization/formatAmounts';
import { formatDate, formatRelativeDate } from '../../localization/formatDates';
import { formatKcal, formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { useToday } from '../../stores/dateStore';
import { useColors } from '../../theme/useColors';

export const UNCOUNTED_BAR_OPACITY = 0.35;

const CHART_HEIGHT = 200;
const BAR_SHARE_OF_BAND = 0.66;
const MAX_BAR_RADIUS = 6;

interface IntakeChartProps {
  range: DateRange;
  days: readonly IntakeDay[];
  summary: string;
}

/** An SVG path for a bar with rounded top corners. */
function drawBar({ x, y }: ChartScales, index: number, kcal: number): string {
  const left = x(index - BAR_SHARE_OF_BAND / 2);
  const right = x(index + BAR_SHARE_OF_BAND / 2);
  const [top, bottom] = [y(kcal), y(0)];
  const radius = Math.min(MAX_BAR_RADIUS, (right - left) / 2, bottom - top);
  const leftCorner = `V${top + radius}Q${left},${top} ${left + radius},${top}`;
  const rightCorner = `H${right - radius}Q${right},${top} ${right},${top + radius}`;
  return `M${left},${bottom}${leftCorner}${rightCorner}V${bottom}Z`;
}

export function IntakeChart({ range, days, summary }: IntakeChartProps) {
  const colors = useColors();
  const today = useToday();
  const kcalValues = days.flatMap((day) => [day.eaten?.kcal ?? 0, day.targets.kcal]);
  const indexLabels =
    days.length === daysInWeek
      ? days.map(({ date }, index) => ({ index, label: formatDate(date, 'weekdayInitial') }))
      : createDateLabels(range);

  function describePoint(index: number): string {
    const day = days[index];
    if (!day) return '';
    const target = formatKcal(day.targets.kcal);
    return joinDetails(
      formatRelativeDate(day.date, today),
      day.eaten
        ? getText('trends.eaten', { eaten: formatNumber(day.eaten.kcal), target })
        : getText('trends.blank'),
      day.isIncomplete && getText('trends.incomplete'),
    );
  }

  function renderMarks(scales: ChartScales) {
    const drawBars = (isAveraged: boolean) =>
      days
        .map((day, index) =>
          day.eaten && isAveragedDay(day, today) === isAveraged
            ? drawBar(scales, index, day.eaten.kcal)
            : '',
        )
        .join('');
    const targetVertices = days.flatMap(({ targets }, index) =>
      [index - 0.5, index + 0.5].map((edge): [number, number] => [
        scales.x(edge),
        scales.y(targets.kcal),
      ]),
    );
    return (
      <>
        <Path d={drawBars(true)} fill={colors.primary} />
        <Path d={drawBars(false)} fill={colors.primary} fillOpacity={UNCOUNTED_BAR_OPACITY} />
        <ReferenceLineMark path={line()(targetVertices)} />
      </>
    );
  }

  return (
    <Chart
      height={CHART_HEIGHT}
      summary={summary}
      pointCount={days.length}
      hasBands
      valueAxis={createValueAxis([0, ...kcalValues], 0)}
      indexLabels={indexLabels}
      describePoint={describePoint}
      renderMarks={renderMarks}
    />
  );
}

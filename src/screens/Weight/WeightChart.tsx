import { area, curveMonotoneX, line } from 'd3-shape';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { createDateLabels, createValueAxis, type ChartScales } from '../../components/charts/axes';
import { Chart } from '../../components/charts/Chart';
import { DotsMark, LineMark, ReferenceLineMark } from '../../components/charts/marks';
import { listTrendPoints } from '../../domain/trend';
import { convertFromKg, type WeightUnit } from '../../domain/units';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { joinDetails } from '../../localization/formatAmounts';
import { formatDate, formatRelativeDate } from '../../localization/formatDates';
import { formatWeight } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import type { WeightOverview } from '../../services/weight/weightOverview';
import { useColors } from '../../theme/useColors';

const CHART_HEIGHT = 216;
const SHORT_WINDOW_CHART_HEIGHT = 172;
const MIN_AXIS_SPAN_KG = 1;
const MAX_LARGE_DOT_COUNT = 31;
const GRADIENT_ID = 'weightTrendFill';

function listChartDays({ weighIns, range }: WeightOverview) {
  const weighInByDate = new Map(weighIns.map((weighIn) => [weighIn.date, weighIn]));
  return listTrendPoints(weighIns, range).map((point, index) => ({
    ...point,
    index,
    weighIn: weighInByDate.get(point.date),
  }));
}

type ChartDay = ReturnType<typeof listChartDays>[number];

/** Joining weigh-ins avoids steps; the line stays level only at its ends and before a restart. */
function isLineVertex(day: ChartDay, index: number, days: ChartDay[]): boolean {
  const nextDay = days[index + 1];
  return index === 0 || !nextDay || !!day.weighIn || nextDay.weighIn?.trendIndex === 0;
}

export function WeightChart({ overview, unit }: { overview: WeightOverview; unit: WeightUnit }) {
  const colors = useColors();
  const isShortWindow = useIsShortWindow();
  const { range, goal, trendKg } = overview;
  const days = listChartDays(overview);
  const samples = days.flatMap(({ index, weighIn }) => (weighIn ? { index, kg: weighIn.kg } : []));
  const convertWeight = (kg: number) => convertFromKg(kg, unit);
  const valueAxis = createValueAxis(
    [...days.map((day) => day.trendKg), ...samples.map((sample) => sample.kg)].map(convertWeight),
    convertWeight(MIN_AXIS_SPAN_KG),
  );

  function describePoint(index: number): string {
    const day = days[index];
    if (!day) return '';
    return joinDetails(
      formatRelativeDate(day.date, range.endDate),
      day.weighIn && formatWeight(day.weighIn.kg, unit),
      getText('weight.trendValue', { weight: formatWeight(day.trendKg, unit) }),
    );
  }

  function renderMarks({ x, y }: ChartScales) {
    const [minValue, maxValue] = valueAxis.domain;
    const vertices = days
      .filter(isLineVertex)
      .map((day): [number, number] => [x(day.index), y(convertWeight(day.trendKg))]);
    const goalValue = goal && convertWeight(goal.weightKg);
    return (
      <>
        <Defs>
          <LinearGradient id={GRADIENT_ID} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primary} stopOpacity={0.2} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path
          d={area().curve(curveMonotoneX).y0(y(minValue))(vertices) ?? ''}
          fill={`url(#${GRADIENT_ID})`}
        />
        {goalValue !== null && goalValue >= minValue && goalValue <= maxValue && (
          <ReferenceLineMark path={line()(x.range().map((edgeX) => [edgeX, y(goalValue)]))} />
        )}
        <DotsMark
          testID="weigh-in-dots"
          positions={samples.map(({ index, kg }) => [x(index), y(convertWeight(kg))])}
          radius={samples.length > MAX_LARGE_DOT_COUNT ? 1.8 : 2.8}
          color={colors.textSecondary}
          opacity={0.6}
        />
        <LineMark testID="trend-line" path={line().curve(curveMonotoneX)(vertices)} />
      </>
    );
  }

  return (
    <Chart
      height={isShortWindow ? SHORT_WINDOW_CHART_HEIGHT : CHART_HEIGHT}
      summary={getText('weight.chartSummary', {
        count: samples.length,
        date: formatDate(range.startDate, 'withYear'),
        start: formatWeight(days[0]?.trendKg ?? trendKg, unit),
        end: formatWeight(trendKg, unit),
      })}
      pointCount={days.length}
      valueAxis={valueAxis}
      indexLabels={createDateLabels(range)}
      describePoint={describePoint}
      getMarkerValue={(index) => convertWeight(days[index]?.trendKg ?? trendKg)}
      renderMarks={renderMarks}
    />
  );
}

import { area, line } from 'd3-shape';
import { Path } from 'react-native-svg';

import { createValueAxis, type ChartScales } from '../../components/charts/axes';
import { Chart } from '../../components/charts/Chart';
import { DotsMark, LineMark } from '../../components/charts/marks';
import { getWeekStart } from '../../domain/dates';
import type { ConfidentEstimate, ExpenditureEstimate } from '../../domain/expenditure';
import { joinDetails } from '../../localization/formatAmounts';
import { formatDate } from '../../localization/formatDates';
import { formatEstimate } from '../../localization/formatEstimates';
import { appendUnit } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { useColors } from '../../theme/useColors';

export const CHART_HEIGHT = 136;

const MIN_AXIS_SPAN_KCAL = 400;
const MAX_TICK_COUNT = 4;
const ISOLATED_RANGE_WIDTH = 12;

type Week = ConfidentEstimate & { index: number };

/** Splits `history` at the weeks without an estimate, which the line must not bridge. */
function listRuns(history: readonly ExpenditureEstimate[]): Week[][] {
  const runs: Week[][] = [];
  history.forEach((estimate, index) => {
    if (estimate.confidence !== 'ok') return;
    if (history[index - 1]?.confidence !== 'ok') runs.push([]);
    runs.at(-1)?.push({ ...estimate, index });
  });
  return runs;
}

function formatWeekStart(estimate: ExpenditureEstimate | undefined): string {
  return estimate ? formatDate(getWeekStart(estimate.calculatedOn), 'dayMonth') : '';
}

function formatExpenditure(estimate: ExpenditureEstimate | undefined): string {
  if (estimate?.confidence !== 'ok') return getText('coach.history.noEstimate');
  return appendUnit(formatEstimate(estimate.expenditureKcal), 'kcal');
}

/** `history` has one estimate a week, and at least one with enough data. */
export function ExpenditureChart({ history }: { history: readonly ExpenditureEstimate[] }) {
  const colors = useColors();
  const runs = listRuns(history);
  const weeks = runs.flat();
  const weekCount = history.length;

  function describePoint(index: number): string {
    const estimate = history[index];
    return joinDetails(
      getText('coach.history.week', { date: formatWeekStart(estimate) }),
      formatExpenditure(estimate),
    );
  }

  function renderMarks({ x, y }: ChartScales) {
    const drawLine = line<Week>(
      (week) => x(week.index),
      (week) => y(week.expenditureKcal),
    );
    const drawRange = area<Week>(
      (week) => x(week.index),
      (week) => y(week.lowerKcal),
      (week) => y(week.upperKcal),
    );
    const isolatedRuns = runs.filter((run) => run.length === 1);
    return (
      <>
        <Path d={runs.map((run) => drawRange(run)).join('')} fill={colors.primary} opacity={0.14} />
        <Path
          d={isolatedRuns.map((run) => drawRange(run)).join('')}
          stroke={colors.primary}
          strokeWidth={ISOLATED_RANGE_WIDTH}
          opacity={0.14}
        />
        <LineMark path={runs.map((run) => drawLine(run)).join('')} />
        <DotsMark
          positions={isolatedRuns.flat().map((week) => [x(week.index), y(week.expenditureKcal)])}
          radius={3}
          color={colors.primary}
        />
      </>
    );
  }

  return (
    <Chart
      height={CHART_HEIGHT}
      summary={getText('coach.history.summary', {
        weekCount,
        count: weeks.length,
        first: formatExpenditure(weeks[0]),
        last: formatExpenditure(weeks.at(-1)),
      })}
      pointCount={weekCount}
      valueAxis={createValueAxis(
        weeks.flatMap((week) => [week.lowerKcal, week.upperKcal]),
        MIN_AXIS_SPAN_KCAL,
        MAX_TICK_COUNT,
      )}
      indexLabels={[
        { index: 0, label: formatWeekStart(history[0]), align: 'start' },
        { index: weekCount - 1, label: getText('coach.history.last'), align: 'end' },
      ]}
      describePoint={describePoint}
      getMarkerValue={(index) =>
        weeks.find((week) => week.index === index)?.expenditureKcal ?? null
      }
      renderMarks={renderMarks}
    />
  );
}

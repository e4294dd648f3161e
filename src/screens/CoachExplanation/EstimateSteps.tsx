import { ListCard } from '../../components/base/Card';
import { SectionLabel } from '../../components/layout/SectionLabel';
import type { LocalDate } from '../../domain/dates';
import {
  calculateEnergyBalance,
  getIntakeWindow,
  KCAL_PER_KG,
  type ConfidentEstimate,
} from '../../domain/expenditure';
import { convertFromKg, convertToKg } from '../../domain/units';
import { useWeightUnit } from '../../hooks/useSettings';
import { formatDate } from '../../localization/formatDates';
import { formatEstimate, formatLikelyRange } from '../../localization/formatEstimates';
import {
  appendUnit,
  formatFixed,
  formatKcal,
  formatNumber,
} from '../../localization/formatNumbers';
import { formatSignedNumber, formatWeightChange } from '../../localization/formatWeights';
import { getText } from '../../localization/text';
import { StepRow } from './StepRow';

function TrendRow({ date, kg }: { date: LocalDate; kg: number }) {
  const unit = useWeightUnit();
  return (
    <StepRow
      title={getText('coachExplanation.trendOn', { date: formatDate(date, 'dayMonth') })}
      value={appendUnit(formatFixed(convertFromKg(kg, unit), 2), unit)}
    />
  );
}

export function EstimateSteps({ estimate }: { estimate: ConfidentEstimate }) {
  const unit = useWeightUnit();
  const { calculatedOn, averageIntakeKcal, trendChange } = estimate;
  const intakeWindow = getIntakeWindow(calculatedOn);
  const balanceKcal = calculateEnergyBalance(trendChange);

  return (
    <>
      <SectionLabel>{getText('coachExplanation.intake')}</SectionLabel>
      <ListCard>
        <StepRow
          title={getText('coachExplanation.averageIntake')}
          subtitle={getText('coachExplanation.intakeDays', {
            count: estimate.completeDates.length,
            start: formatDate(intakeWindow.startDate, 'dayMonth'),
            end: formatDate(intakeWindow.endDate, 'dayMonth'),
          })}
          value={formatKcal(averageIntakeKcal)}
        />
      </ListCard>

      <SectionLabel>{getText('coachExplanation.weight')}</SectionLabel>
      <ListCard>
        <TrendRow date={trendChange.startDate} kg={trendChange.startKg} />
        <TrendRow date={calculatedOn} kg={trendChange.endKg} />
        <StepRow
          title={getText('coachExplanation.energy')}
          subtitle={getText('coachExplanation.energyFormula', {
            change: formatWeightChange(trendChange.changeKg, unit),
            kcalPerUnit: formatKcal(convertToKg(1, unit) * KCAL_PER_KG),
            dayCount: trendChange.dayCount,
          })}
          value={appendUnit(formatSignedNumber(balanceKcal), 'kcal')}
        />
      </ListCard>

      <SectionLabel>{getText('coachExplanation.result')}</SectionLabel>
      <ListCard>
        <StepRow
          title={getText('coachExplanation.expenditure')}
          subtitle={getText(`coachExplanation.${balanceKcal > 0 ? 'difference' : 'sum'}`, {
            intake: formatNumber(averageIntakeKcal),
            energy: formatNumber(Math.abs(balanceKcal)),
          })}
          value={appendUnit(formatEstimate(estimate.expenditureKcal), 'kcal')}
          isResult
        />
        <StepRow
          title={getText('coachExplanation.range')}
          subtitle={getText('coachExplanation.rangeHint')}
          value={getText('coachExplanation.rangeValue', formatLikelyRange(estimate))}
        />
      </ListCard>
    </>
  );
}

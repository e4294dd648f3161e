import { Button } from '../../components/base/Button';
import { Card, ListCard } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { Column } from '../../components/base/Stack';
import { Caption, Text } from '../../components/base/Text';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { MacroSplitBar } from '../../components/nutrition/MacroSplitBar';
import { NutrientColumns } from '../../components/nutrition/NutrientColumns';
import { filterByMeal, filterByStatus, sumEntries } from '../../domain/diary';
import { MACROS, sumNutrients, type Nutrients } from '../../domain/nutrition';
import { MEALS, type DiaryEntry } from '../../domain/records/diaryEntry';
import { getTargetGrams } from '../../domain/targets';
import { useDay, type Day } from '../../hooks/useDay';
import { joinDetails } from '../../localization/formatAmounts';
import { formatBalance } from '../../localization/formatBalance';
import { formatDate } from '../../localization/formatDates';
import { formatGrams, formatKcal, formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';

interface NutrientRowProps {
  nutrient: Exclude<keyof Nutrients, 'kcal'>;
  entries: DiaryEntry[];
  target?: number;
}

function describeCoverage(knownCount: number, entryCount: number): string | undefined {
  if (knownCount === entryCount) return undefined;
  if (knownCount === 0) return getText('dayDetails.notKnown');
  return getText('dayDetails.partlyKnown', { knownCount, entryCount });
}

function NutrientRow({ nutrient, entries, target }: NutrientRowProps) {
  const eaten = formatGrams(sumNutrients(entries)[nutrient]);
  const knownCount = entries.filter((entry) => entry[nutrient] !== null).length;
  return (
    <ListRow
      title={getText(`nutrients.${nutrient}`)}
      subtitle={describeCoverage(knownCount, entries.length)}
      trailing={
        target === undefined
          ? eaten
          : getText('dayDetails.eatenOfTarget', { eaten, target: formatGrams(target) })
      }
    />
  );
}

function describeMacros(entries: DiaryEntry[]): string {
  if (entries.length === 0) return getText('dayDetails.noEntries');
  const totals = sumNutrients(entries);
  return joinDetails(
    ...MACROS.map((macro) => `${getText(`nutrients.${macro}`)} ${formatGrams(totals[macro])}`),
  );
}

function DayDetails({ day: { entries, targets } }: { day: Day }) {
  const eatenEntries = filterByStatus(entries, 'eaten');
  const eaten = sumNutrients(eatenEntries);
  const planned = sumEntries(entries, 'planned');

  return (
    <>
      <Card>
        <Column>
          <Text color="textSecondary">
            <Text variant="hero">{formatNumber(eaten.kcal)}</Text>{' '}
            {getText('today.ringTarget', { kcal: formatKcal(targets.kcal) })}
          </Text>
          <Caption>{formatBalance(targets.kcal, eaten.kcal)}</Caption>
        </Column>
        <MacroSplitBar grams={eaten} />
        <NutrientColumns grams={eaten} />
      </Card>
      <SectionLabel>{getText('dayDetails.nutrients')}</SectionLabel>
      <ListCard>
        {MACROS.map((macro) => (
          <NutrientRow
            key={macro}
            nutrient={macro}
            entries={eatenEntries}
            target={getTargetGrams(targets)[macro]}
          />
        ))}
        <NutrientRow nutrient="fibre" entries={eatenEntries} />
        <NutrientRow nutrient="sugar" entries={eatenEntries} />
      </ListCard>
      <SectionLabel>{getText('dayDetails.meals')}</SectionLabel>
      <ListCard>
        {MEALS.map((meal) => {
          const mealEntries = filterByMeal(eatenEntries, meal);
          return (
            <ListRow
              key={meal}
              title={getText(`meals.${meal}`)}
              subtitle={describeMacros(mealEntries)}
              trailing={formatKcal(sumNutrients(mealEntries).kcal)}
            />
          );
        })}
      </ListCard>
      {eatenEntries.length < entries.length && (
        <>
          <SectionLabel>{getText('dayDetails.planned')}</SectionLabel>
          <Card>
            <NutrientColumns kcal={planned.kcal} grams={planned} />
          </Card>
        </>
      )}
    </>
  );
}

export function DayDetailsScreen({ navigation, route }: ScreenProps<'DayDetails'>) {
  const day = useDay(route.params.date);
  return (
    <Screen header={<ScreenHeader title={formatDate(route.params.date, 'long')} />}>
      {day ? <DayDetails day={day} /> : <LoadingState />}
      <Button
        title={getText('today.menu.targets')}
        variant="plain"
        onPress={() => navigation.navigate('Targets')}
      />
    </Screen>
  );
}

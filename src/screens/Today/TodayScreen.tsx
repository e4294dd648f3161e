import { LoadingState } from '../../components/feedback/LoadingState';
import { Notice } from '../../components/feedback/Notice';
import { Column } from '../../components/base/Stack';
import { Screen } from '../../components/layout/Screen';
import { filterByMeal } from '../../domain/diary';
import { MEALS } from '../../domain/records/diaryEntry';
import { useDay } from '../../hooks/useDay';
import { getText } from '../../localization/text';
import { useDateStore } from '../../stores/dateStore';
import { DateStrip } from './DateStrip';
import { DaySummary } from './DaySummary';
import { EmptyDayCard } from './EmptyDayCard';
import { LoggingBar } from './LoggingBar';
import { MealSection } from './MealSection';
import { TodayHeader } from './TodayHeader';
import { usePreviousDayEntries } from './usePreviousDayEntries';

export function TodayScreen() {
  const selectedDate = useDateStore((state) => state.selectedDate);
  const day = useDay(selectedDate);
  const previousEntries = usePreviousDayEntries(selectedDate);

  return (
    <Column isFlexible>
      <Screen header={<TodayHeader date={selectedDate} day={day} />}>
        <DateStrip selectedDate={selectedDate} />
        {day ? (
          <>
            <DaySummary day={day} />
            {day.isIncomplete && <Notice message={getText('today.incompleteNotice')} />}
            {day.entries.length === 0 && <EmptyDayCard date={selectedDate} />}

            <Column gap="md">
              {MEALS.map((meal) => (
                <MealSection
                  key={meal}
                  destination={{ date: selectedDate, meal }}
                  entriesDate={day.date}
                  entries={filterByMeal(day.entries, meal)}
                  previousEntries={filterByMeal(previousEntries, meal)}
                />
              ))}
            </Column>
          </>
        ) : (
          <LoadingState />
        )}
      </Screen>
      <LoggingBar />
    </Column>
  );
}

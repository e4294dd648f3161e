import { useIsFocused } from '@react-navigation/native';

import type { ExpenditureEstimate } from '../../domain/expenditure';
import { ESTIMATE_TABLES } from '../../hooks/useCoach';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listWeeklyEstimates } from '../../services/coach/weeklyEstimates';
import { useToday } from '../../stores/dateStore';

export function useWeeklyEstimates(): ExpenditureEstimate[] | undefined {
  const today = useToday();
  return useDatabaseQuery({
    key: ['weeklyEstimates', today],
    tables: ESTIMATE_TABLES,
    read: (connection) => listWeeklyEstimates(connection, today),
    // The tab stays mounted, and logging food must not recalculate twelve weeks.
    isEnabled: useIsFocused(),
  });
}

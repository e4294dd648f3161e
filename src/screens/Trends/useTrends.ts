import { useState } from 'react';

import { dayStatuses, diaryEntries, targetSets } from '../../db/schema/records';
import { shiftDate } from '../../domain/dates';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listIntakeDays } from '../../services/trends/intakeDays';
import { useToday } from '../../stores/dateStore';

const PERIOD_DAY_COUNTS = { week: 7, month: 30, quarter: 90 };

type Period = keyof typeof PERIOD_DAY_COUNTS;

export const PERIODS = Object.keys(PERIOD_DAY_COUNTS) as Period[];

export function useTrends() {
  const today = useToday();
  const [period, setPeriod] = useState<Period>('week');
  // 0 is the period that ends today, and 1 the one before it.
  const [pageIndex, setPageIndex] = useState(0);
  const dayCount = PERIOD_DAY_COUNTS[period];
  const endDate = shiftDate(today, -pageIndex * dayCount);
  const range = { startDate: shiftDate(endDate, 1 - dayCount), endDate };

  const page = useDatabaseQuery({
    key: ['intakeDays', range],
    tables: [diaryEntries, dayStatuses, targetSets],
    read: async (connection) => ({ range, days: await listIntakeDays(connection, range) }),
    keepsPreviousResult: true,
  });

  function selectPeriod(newPeriod: Period) {
    setPeriod(newPeriod);
    setPageIndex(0);
  }

  return { period, selectPeriod, pageIndex, setPageIndex, range, page };
}

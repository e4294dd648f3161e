import { useState } from 'react';

import { profiles, weighIns } from '../../db/schema/records';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listWeighInHistory, loadWeightOverview } from '../../services/weight/weightOverview';
import { useToday } from '../../stores/dateStore';

const DEFAULT_DAY_COUNT = 90;
const INITIAL_ROW_COUNT = 30;

export function useWeightScreen() {
  const today = useToday();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  const overview = useDatabaseQuery({
    key: ['weightOverview', today, dayCount],
    tables: [weighIns, profiles],
    read: (connection) => loadWeightOverview(connection, today, dayCount),
    keepsPreviousResult: true,
  });
  const history = useDatabaseQuery({
    key: ['weighInHistory', rowCount],
    tables: [weighIns],
    read: (connection) => listWeighInHistory(connection, rowCount),
    keepsPreviousResult: true,
  });

  function loadMoreHistory() {
    // Each read starts at the newest row, so doubling keeps the total work linear.
    if (history?.length === rowCount) setRowCount(rowCount * 2);
  }

  return { overview, history, dayCount, setDayCount, loadMoreHistory };
}

import { minutesInHour, secondsInMinute } from 'date-fns/constants';

import { getText } from '../../localization/text';
import type { ApiFailure } from '../../services/api/apiFailure';

function formatWait(seconds: number): string {
  const minuteCount = Math.ceil(seconds / secondsInMinute);
  return minuteCount < minutesInHour
    ? getText('account.failures.minutes', { count: minuteCount })
    : getText('account.failures.hours', { count: Math.ceil(minuteCount / minutesInHour) });
}

export function getFailureText(failure: ApiFailure): string {
  switch (failure.kind) {
    case 'offline':
      return getText('account.failures.offline');
    case 'invalid_code':
      return getText('account.failures.invalidCode');
    case 'rate_limited':
      return getText('account.failures.rateLimited', {
        duration: formatWait(failure.retryAfterSeconds),
      });
    default:
      return getText('account.failures.unavailable');
  }
}

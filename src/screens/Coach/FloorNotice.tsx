import { Notice } from '../../components/feedback/Notice';
import { MIN_TARGET_KCAL } from '../../domain/limits';
import { formatKcal } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';

export function FloorNotice() {
  const message = getText('coach.floor', { kcal: formatKcal(MIN_TARGET_KCAL) });
  return <Notice tone="warning" message={message} />;
}

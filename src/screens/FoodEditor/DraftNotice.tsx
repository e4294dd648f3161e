import { Notice } from '../../components/feedback/Notice';
import { isLookupFailure, type FoodDraft } from '../../domain/foodDraft';
import { getText } from '../../localization/text';

interface DraftNoticeProps {
  draft: FoodDraft;
  isRetrying: boolean;
  /** Undefined once the user has typed, because a retry replaces the form. */
  onRetry: (() => void) | undefined;
}

/** Says why the editor opened with `draft`. */
export function DraftNotice({ draft, isRetrying, onRetry }: DraftNoticeProps) {
  const { reason, source, barcode } = draft;
  if (isRetrying) return <Notice icon="search" message={getText('scanner.lookingUp')} />;
  if (!reason) {
    const isBuiltIn = source === 'database' && !barcode;
    return isBuiltIn ? <Notice message={getText('foodEditor.builtIn')} /> : null;
  }
  if (!isLookupFailure(reason)) {
    const tone = reason === 'not_found' ? 'primary' : 'warning';
    return <Notice tone={tone} message={getText(`foodEditor.reasons.${reason}`)} />;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={`${getText(`openFoodFacts.failures.${reason}`)} ${getText('foodEditor.enterValues')}`}
      action={onRetry && { label: getText('common.retry'), onPress: onRetry }}
    />
  );
}

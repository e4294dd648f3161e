import type { Action } from '../../hooks/useAction';
import { getText } from '../../localization/text';
import { Button } from '../base/Button';

export function SaveButton({ action }: { action: Action<[]> }) {
  return (
    <Button title={getText('common.save')} onPress={action.run} isLoading={action.isPending} />
  );
}

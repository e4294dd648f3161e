import type { Action } from '../../hooks/useAction';
import { getText } from '../../localization/text';
import { Button } from '../base/Button';
import { ListRow } from '../base/ListRow';

interface FileRowProps {
  title: string;
  fileName: string;
  pickAction: Action<[]>;
}

/** Shows the file that the user picked, with a button to pick another. */
export function FileRow({ title, fileName, pickAction }: FileRowProps) {
  return (
    <ListRow
      icon="document-text-outline"
      title={title}
      subtitle={fileName}
      trailing={
        <Button
          title={getText('pickedFile.change')}
          variant="plain"
          isCompact
          isLoading={pickAction.isPending}
          onPress={pickAction.run}
        />
      }
    />
  );
}

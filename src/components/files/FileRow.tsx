import { makeStyles } from '@rneui/themed';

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
  const styles = useStyles();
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
          style={styles.changeButton}
        />
      }
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  // Offsets the button's padding, so that its title lines up with the values of other rows.
  changeButton: { marginHorizontal: -spacing.md },
}));

import { makeStyles } from '@rneui/themed';

import { Heading } from '../base/Text';

/** Names the group of rows or the card below it. */
export function SectionLabel({ children }: { children: string }) {
  return (
    <Heading variant="captionStrong" color="textSecondary" style={useStyles().label}>
      {children}
    </Heading>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  label: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));

import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';

import { Row } from '../../components/base/Stack';

export function SheetFooter({ children }: { children: ReactNode }) {
  return (
    <Row gap="md" style={useStyles().footer}>
      {children}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));

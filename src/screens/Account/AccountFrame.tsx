import type { ReactNode } from 'react';

import { Column } from '../../components/base/Stack';
import { Heading, Text } from '../../components/base/Text';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { getText } from '../../localization/text';

interface AccountFrameProps {
  intro?: { title: string; message: string };
  footer?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

export function AccountFrame({ intro, footer, onBack, children }: AccountFrameProps) {
  return (
    <Screen
      header={<ScreenHeader title={getText('account.title')} onBack={onBack} />}
      footer={footer}
    >
      {intro && (
        <Column gap="xs">
          <Heading variant="title">{intro.title}</Heading>
          <Text color="textSecondary">{intro.message}</Text>
        </Column>
      )}
      {children}
    </Screen>
  );
}

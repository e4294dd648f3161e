import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/base/Button';
import { Row } from '../../components/base/Stack';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { getText } from '../../localization/text';

interface PreviewFrameProps {
  /** Without it, the footer only offers to close the screen. */
  primaryButton?: ReactNode;
  children: ReactNode;
}

export function PreviewFrame({ primaryButton, children }: PreviewFrameProps) {
  const navigation = useNavigation();
  return (
    <Screen
      header={<ScreenHeader title={getText('importPreview.title')} />}
      footer={
        <Row gap="sm" align="stretch">
          <Button
            title={getText(primaryButton ? 'common.cancel' : 'common.close')}
            variant="secondary"
            isFlexible
            onPress={() => navigation.isFocused() && navigation.goBack()}
          />
          {primaryButton}
        </Row>
      }
    >
      {children}
    </Screen>
  );
}

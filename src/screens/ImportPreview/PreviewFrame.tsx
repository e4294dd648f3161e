import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/base/Button';
import { FooterButtons, type FooterButton } from '../../components/layout/FooterButtons';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { getText } from '../../localization/text';

interface PreviewFrameProps {
  /** Without it, the footer only offers to close the screen. */
  primaryButton?: FooterButton;
  children: ReactNode;
}

export function PreviewFrame({ primaryButton, children }: PreviewFrameProps) {
  const navigation = useNavigation();
  const closeScreen = () => navigation.isFocused() && navigation.goBack();
  return (
    <Screen
      header={<ScreenHeader title={getText('importPreview.title')} />}
      footer={
        primaryButton ? (
          <FooterButtons
            secondary={{ title: getText('common.cancel'), onPress: closeScreen }}
            primary={primaryButton}
          />
        ) : (
          <Button title={getText('common.close')} onPress={closeScreen} />
        )
      }
    >
      {children}
    </Screen>
  );
}

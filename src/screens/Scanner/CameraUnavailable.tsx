import type { ReactNode } from 'react';

import { Button } from '../../components/base/Button';
import { Column } from '../../components/base/Stack';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { getText } from '../../localization/text';

interface CameraUnavailableProps {
  status: 'denied' | 'no_camera' | 'failed';
  /** The button that can make the camera work, if there is one. */
  children: ReactNode;
  onTypeBarcode: () => void;
  onEnterLabel: () => void;
}

export function CameraUnavailable({ status, children, ...props }: CameraUnavailableProps) {
  return (
    <Screen
      header={<ScreenHeader title={getText('scanner.title')} isDismissible />}
      footer={
        <>
          {children}
          <Button
            title={getText('scanner.typeBarcode')}
            icon="keypad-outline"
            variant={status === 'no_camera' ? 'primary' : 'secondary'}
            onPress={props.onTypeBarcode}
          />
          <Button
            title={getText('scanner.enterLabel')}
            variant="plain"
            isCompact
            onPress={props.onEnterLabel}
          />
        </>
      }
    >
      <Column isFlexible justify="center">
        <EmptyState
          icon="camera-outline"
          title={getText(`scanner.${status}.title`)}
          message={getText(`scanner.${status}.message`)}
        />
      </Column>
    </Screen>
  );
}

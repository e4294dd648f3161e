import { useMemo } from 'react';

import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Caption } from '../../components/base/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { getSharedName, SharedItemHeading } from '../../components/recipes/SharedItemHeading';
import { encodeSharePayload } from '../../domain/sharePayload';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { QrCodeCard } from './QrCodeCard';

export function ShareQrScreen({ navigation, route }: ScreenProps<'ShareQr'>) {
  const { content } = route.params;
  const payload = useMemo(() => encodeSharePayload(content), [content]);

  return (
    <Screen
      header={<ScreenHeader title={getText('shareQr.title')} />}
      footer={
        <Button
          title={getText(payload.status === 'ok' ? 'common.done' : 'shareQr.goBack')}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      }
    >
      {payload.status === 'ok' ? (
        <>
          <QrCodeCard
            text={payload.text}
            label={getText('shareQr.codeLabel', { name: getSharedName(content) })}
          />
          <Card>
            <SharedItemHeading content={content} />
            <Caption>{getText('shareQr.instruction')}</Caption>
          </Card>
        </>
      ) : (
        <EmptyState
          icon="qr-code-outline"
          title={getText(`shareQr.${payload.status}.title`)}
          message={getText(`shareQr.${payload.status}.message`)}
        />
      )}
    </Screen>
  );
}

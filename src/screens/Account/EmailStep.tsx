import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Notice } from '../../components/feedback/Notice';
import { FormField } from '../../components/form/FormField';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useIsOnboarded } from '../../hooks/useIsOnboarded';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getText } from '../../localization/text';
import { emailSchema, requestSignInCode } from '../../services/account/signIn';
import type { ApiFailure } from '../../services/api/apiFailure';
import { AccountFrame } from './AccountFrame';
import { BackupContents } from './BackupContents';
import { getFailureText } from './getFailureText';

const resolver = zodResolver(z.object({ email: emailSchema }), {
  error: () => getText('account.email.invalid'),
});

interface EmailStepProps {
  initialEmail: string;
  isSessionExpired: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, isSessionExpired, onCodeSent }: EmailStepProps) {
  const services = useServices();
  const isOnline = useIsOnline();
  const isOnboarded = useIsOnboarded();
  const form = useForm({ resolver, defaultValues: { email: initialEmail } });
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  const sendAction = useAction(
    form.handleSubmit(async ({ email }) => {
      setFailure(null);
      const result = await requestSignInCode(services, email);
      if (result.ok) onCodeSent(email);
      else setFailure(result.failure);
    }),
  );
  // An earlier code is still valid while new ones are rate limited.
  const enterCodeAction = useAction(form.handleSubmit(({ email }) => onCodeSent(email)));

  return (
    <AccountFrame
      intro={{
        title: getText(isOnboarded ? 'account.email.title' : 'account.email.restoreTitle'),
        message: getText(isOnboarded ? 'account.email.message' : 'account.email.restoreMessage'),
      }}
      footer={
        <Button
          title={getText('account.email.send')}
          onPress={sendAction.run}
          isLoading={sendAction.isPending}
          isDisabled={!isOnline}
        />
      }
    >
      {isSessionExpired && <Notice tone="warning" message={getText('account.email.expired')} />}
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={getText('account.failures.offline')}
        />
      )}
      {isOnline && failure && failure.kind !== 'offline' && (
        <Notice
          tone="error"
          message={getFailureText(failure)}
          action={
            failure.kind === 'rate_limited'
              ? { label: getText('account.email.enterCode'), onPress: enterCodeAction.run }
              : undefined
          }
        />
      )}
      <Card>
        <FormField
          control={form.control}
          name="email"
          label={getText('account.email.label')}
          placeholder={getText('account.email.placeholder')}
          hint={getText('account.email.hint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => sendAction.run()}
        />
      </Card>
      <BackupContents />
    </AccountFrame>
  );
}

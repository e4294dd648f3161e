import { useState } from 'react';

import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Column } from '../../components/base/Stack';
import { Text } from '../../components/base/Text';
import { Notice } from '../../components/feedback/Notice';
import { showToast } from '../../components/feedback/toasts';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { getText } from '../../localization/text';
import {
  requestSignInCode,
  RESEND_INTERVAL_SECONDS,
  SIGN_IN_CODE_LENGTH,
  signIn,
} from '../../services/account/signIn';
import type { ApiFailure } from '../../services/api/apiFailure';
import { requestSync } from '../../stores/syncStore';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { AccountFrame } from './AccountFrame';
import { CodeField } from './CodeField';
import { getFailureText } from './getFailureText';
import { useCountdown } from './useCountdown';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const services = useServices();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_INTERVAL_SECONDS);
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [failure, setFailure] = useState<ApiFailure | null>(null);
  useAndroidBack(true, onBack);

  const signInAction = useAction(async (submittedCode: string) => {
    setFailure(null);
    if (submittedCode.length < SIGN_IN_CODE_LENGTH)
      return setCodeError(getText('account.code.incomplete'));
    const result = await signIn(services, email, submittedCode);
    if (result.ok) requestSync();
    else if (result.failure.kind === 'invalid_code') setCodeError(getFailureText(result.failure));
    else setFailure(result.failure);
  });

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setCodeError(undefined);
    if (nextCode.length === SIGN_IN_CODE_LENGTH && nextCode !== code) signInAction.run(nextCode);
  }

  const resendAction = useAction(async () => {
    const result = await requestSignInCode(services, email);
    setFailure(result.ok ? null : result.failure);
    if (!result.ok) return;
    changeCode('');
    restartCountdown();
    showToast(getText('account.code.resent'));
  });

  return (
    <AccountFrame
      intro={{
        title: getText('account.code.title'),
        message: getText('account.code.message', { email }),
      }}
      onBack={onBack}
      footer={
        <Button
          title={getText('account.code.signIn')}
          onPress={() => signInAction.run(code)}
          isLoading={signInAction.isPending}
        />
      }
    >
      {failure && <Notice tone="error" message={getFailureText(failure)} />}
      <Card>
        <CodeField code={code} error={codeError} onChange={changeCode} />
      </Card>
      {remainingSeconds > 0 ? (
        <Column justify="center" style={{ minHeight: MIN_TOUCH_TARGET }}>
          <Text color="textSecondary" align="center" isTabular>
            {getText('account.code.resendIn', { seconds: remainingSeconds })}
          </Text>
        </Column>
      ) : (
        <Button
          title={getText('account.code.resend')}
          variant="plain"
          isCompact
          onPress={resendAction.run}
          isLoading={resendAction.isPending}
        />
      )}
      <Button
        title={getText('account.code.changeEmail')}
        variant="plain"
        isCompact
        onPress={onBack}
      />
    </AccountFrame>
  );
}

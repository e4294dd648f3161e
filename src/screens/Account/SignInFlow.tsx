import { useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInFlow({ expiredSessionEmail }: { expiredSessionEmail: string | null }) {
  const [email, setEmail] = useState(expiredSessionEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      isSessionExpired={expiredSessionEmail !== null}
      onCodeSent={(sentEmail) => {
        setEmail(sentEmail);
        setIsCodeSent(true);
      }}
    />
  );
}

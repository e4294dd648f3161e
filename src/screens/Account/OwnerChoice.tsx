import { useState } from 'react';

import { Button } from '../../components/base/Button';
import { OptionCard } from '../../components/base/OptionCard';
import { Column } from '../../components/base/Stack';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { getText } from '../../localization/text';
import { mergeIntoAccount, replaceWithAccount } from '../../services/account/ownership';
import { signOut } from '../../services/account/signOut';
import { askConfirmation } from '../../stores/dialogStore';
import { requestSync } from '../../stores/syncStore';
import { AccountFrame } from './AccountFrame';

const CHOICES = ['merge', 'replace'] as const;

/** Nothing is preselected, because neither choice can be undone. */
export function OwnerChoice({ email, ownerEmail }: { email: string; ownerEmail: string }) {
  const services = useServices();
  const [selectedChoice, setSelectedChoice] = useState<(typeof CHOICES)[number] | null>(null);
  const signOutAction = useAction(() => signOut(services));

  const continueAction = useAction(async () => {
    if (selectedChoice === 'merge') return mergeIntoAccount(services).then(requestSync);
    const isConfirmed = await askConfirmation({
      title: getText('account.owner.replaceTitle'),
      message: getText('account.owner.replaceMessage', { ownerEmail }),
      confirmLabel: getText('account.owner.replaceConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await replaceWithAccount(services).then(requestSync);
  });

  const title = getText('account.owner.title');
  return (
    <AccountFrame
      intro={{ title, message: getText('account.owner.message', { email, ownerEmail }) }}
      footer={
        <Button
          title={getText('common.continue')}
          onPress={continueAction.run}
          isLoading={continueAction.isPending}
          isDisabled={selectedChoice === null}
        />
      }
    >
      <Column gap="md" role="radiogroup" aria-label={title}>
        {CHOICES.map((choice) => (
          <OptionCard
            key={choice}
            title={getText(`account.owner.${choice}`)}
            subtitle={getText(`account.owner.${choice}Detail`)}
            isSelected={choice === selectedChoice}
            onPress={() => setSelectedChoice(choice)}
          />
        ))}
      </Column>
      <Button
        title={getText('account.signOut.action')}
        variant="plain"
        isCompact
        onPress={signOutAction.run}
      />
    </AccountFrame>
  );
}

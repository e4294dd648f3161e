import { ActivityIndicator } from 'react-native';

import { ListCard } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { showToast } from '../../components/feedback/toasts';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { getText } from '../../localization/text';
import { deleteAccount, deleteCloudData } from '../../services/account/cloudData';
import { signOut } from '../../services/account/signOut';
import { askConfirmation } from '../../stores/dialogStore';
import { useColors } from '../../theme/useColors';
import { getFailureText } from './getFailureText';

const DELETIONS = {
  deleteCloudData: { icon: 'cloud-offline-outline', sendRequest: deleteCloudData },
  deleteAccount: { icon: 'trash-outline', sendRequest: deleteAccount },
} as const;

function DeletionRow({ name }: { name: keyof typeof DELETIONS }) {
  const services = useServices();
  const colors = useColors();
  const { icon, sendRequest } = DELETIONS[name];

  const deleteAction = useAction(async function deleteWithRetry(): Promise<void> {
    const result = await sendRequest(services);
    if (result.ok) return showToast(getText(`account.${name}.done`));
    const title = getText('errors.actionTitle');
    // The screen has already changed to the sign-in form, which explains the 401.
    if (result.failure.kind === 'unauthorized') return showToast(title);
    const message = getFailureText(result.failure);
    if (await askConfirmation({ title, message, confirmLabel: getText('common.retry') }))
      await deleteWithRetry();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: getText(`account.${name}.title`),
      message: getText(`account.${name}.message`),
      confirmLabel: getText(`account.${name}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) deleteAction.run();
  }

  return (
    <ListRow
      icon={icon}
      title={getText(`account.${name}.action`)}
      isDestructive
      trailing={
        deleteAction.isPending && (
          <ActivityIndicator color={colors.primary} aria-label={getText('common.loading')} />
        )
      }
      onPress={() => void confirmDeletion()}
    />
  );
}

export function AccountActions() {
  const services = useServices();
  const signOutAction = useAction(async () => {
    await signOut(services);
    showToast(getText('account.signOut.done'));
  });

  return (
    <ListCard>
      <ListRow
        icon="log-out-outline"
        title={getText('account.signOut.action')}
        onPress={signOutAction.run}
      />
      <DeletionRow name="deleteCloudData" />
      <DeletionRow name="deleteAccount" />
    </ListCard>
  );
}

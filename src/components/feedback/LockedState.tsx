import { useNavigation } from '@react-navigation/native';

import { getText } from '../../localization/text';
import { Button } from '../base/Button';
import { EmptyState } from './EmptyState';

/** Stands in for a Pro feature and leads to the Paywall. */
export function LockedState({ title, message }: { title: string; message: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState icon="lock-closed-outline" title={title} message={message}>
      <Button title={getText('common.seePro')} onPress={() => navigation.navigate('Paywall', {})} />
    </EmptyState>
  );
}

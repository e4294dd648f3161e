import { useNavigation } from '@react-navigation/native';

import { getText } from '../../localization/text';
import { Notice } from '../feedback/Notice';

export function ReadOnlyNotice() {
  const navigation = useNavigation();
  return (
    <Notice
      icon="lock-closed-outline"
      message={getText('pantry.lapsed')}
      action={{ label: getText('pantry.renew'), onPress: () => navigation.navigate('Paywall', {}) }}
    />
  );
}

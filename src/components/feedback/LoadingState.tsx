import { makeStyles } from '@rneui/themed';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { getText } from '../../localization/text';
import { useColors } from '../../theme/useColors';

/** Most local reads finish sooner, and then no spinner flashes. */
const SPINNER_DELAY_MS = 200;

export function LoadingState() {
  const styles = useStyles();
  const { primary } = useColors();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={styles.container}>
      {isSpinnerVisible && (
        <ActivityIndicator color={primary} aria-label={getText('common.loading')} />
      )}
    </View>
  );
}

const useStyles = makeStyles({
  container: { flexGrow: 1, minHeight: 96, alignItems: 'center', justifyContent: 'center' },
});

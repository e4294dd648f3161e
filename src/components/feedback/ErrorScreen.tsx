import { makeStyles } from '@rneui/themed';
import { ScrollView } from 'react-native';

import { getText } from '../../localization/text';
import { Button } from '../base/Button';
import { EmptyState } from './EmptyState';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
  onBack?: () => void;
}

export function ErrorScreen({ title, message, onRetry, onBack }: ErrorScreenProps) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        <Button title={getText('common.retry')} onPress={onRetry} />
        {onBack && <Button title={getText('common.back')} variant="secondary" onPress={onBack} />}
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));

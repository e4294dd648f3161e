import { makeStyles } from '@rneui/themed';
import { useWatch } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { Column } from '../../components/base/Stack';
import { Caption, Heading, Text } from '../../components/base/Text';
import { FormField } from '../../components/form/FormField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { MAX_ESTIMATE_TEXT_LENGTH } from '../../domain/limits';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getText } from '../../localization/text';
import { useColors } from '../../theme/useColors';
import { PhotoInput } from './PhotoInput';
import { ProblemNotice } from './ProblemNotice';
import type { Estimate, InputMode } from './useEstimate';

/** Cancel is not in the footer, where a double tap on Estimate would hit it. */
function Progress({ onCancel }: { onCancel: () => void }) {
  const styles = useStyles();
  const title = getText('estimate.progressTitle');
  return (
    <Column isFlexible align="center" justify="center" gap="md" aria-live="polite">
      <ActivityIndicator size="large" color={useColors().estimate} aria-label={title} />
      <Heading align="center">{title}</Heading>
      <Text color="textSecondary" align="center">
        {getText('estimate.progressMessage')}
      </Text>
      <Button
        title={getText('common.cancel')}
        variant="secondary"
        onPress={onCancel}
        style={styles.cancelButton}
      />
    </Column>
  );
}

export function InputStep({ estimate }: { estimate: Estimate }) {
  const styles = useStyles();
  const { control } = estimate.form;
  const { length } = useWatch({ control, name: 'text' }).trim();
  useDiscardGuard(length > 0 || estimate.jpegBase64 !== null);
  const header = <ScreenHeader title={getText('estimate.title')} />;

  if (estimate.isRequesting) {
    return (
      <Screen header={header}>
        <Progress onCancel={estimate.cancelRequest} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button title={getText('estimate.submit')} icon="sparkles" onPress={estimate.submitInput} />
      }
    >
      <ProblemNotice problem={estimate.problem} />
      <Card>
        <SegmentedControl<InputMode>
          label={getText('estimate.source')}
          options={[
            { value: 'text', label: getText('estimate.describe') },
            { value: 'photo', label: getText('estimate.photo') },
          ]}
          value={estimate.mode}
          onChange={estimate.selectMode}
        />
        {estimate.mode === 'text' ? (
          <FormField
            control={control}
            name="text"
            label={getText('estimate.description')}
            placeholder={getText('estimate.descriptionPlaceholder')}
            hint={getText('estimate.descriptionHint', { length, max: MAX_ESTIMATE_TEXT_LENGTH })}
            multiline
          />
        ) : (
          <PhotoInput estimate={estimate} />
        )}
      </Card>
      <Caption style={styles.privacy}>{getText('estimate.privacy')}</Caption>
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  privacy: { paddingHorizontal: spacing.lg },
  cancelButton: { minWidth: 180, marginTop: spacing.xs },
}));

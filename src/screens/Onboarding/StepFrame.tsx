import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/base/IconButton';
import { ProgressBar } from '../../components/base/ProgressBar';
import { Column, Row } from '../../components/base/Stack';
import { Caption, Heading, Text } from '../../components/base/Text';
import { Screen } from '../../components/layout/Screen';
import { getText } from '../../localization/text';
import { STEPS, type Step } from './useOnboarding';

interface StepFrameProps {
  step: Exclude<Step, 'welcome'>;
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

const STEP_COUNT = STEPS.length - 1;

export function StepFrame({ step, onBack, footer, children }: StepFrameProps) {
  const styles = useStyles();
  const stepNumber = STEPS.indexOf(step);
  const header = (
    <Row gap="md" style={styles.header}>
      <IconButton icon="chevron-back" label={getText('common.back')} onPress={onBack} />
      <Column isFlexible>
        <ProgressBar fraction={stepNumber / STEP_COUNT} />
      </Column>
      <Caption isTabular>
        {getText('onboarding.progress', { step: stepNumber, stepCount: STEP_COUNT })}
      </Caption>
    </Row>
  );

  // The key resets the scroll offset for each step.
  return (
    <Screen key={step} header={header} footer={footer}>
      <Column gap="xs" style={styles.heading}>
        <Heading variant="title">{getText(`onboarding.steps.${step}.title`)}</Heading>
        <Text color="textSecondary">{getText(`onboarding.steps.${step}.subtitle`)}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  heading: { paddingTop: spacing.xs },
}));

import { useState, type ReactNode } from 'react';

import { Button } from '../../components/base/Button';
import { OptionCard } from '../../components/base/OptionCard';
import { Column } from '../../components/base/Stack';
import { Heading, Text } from '../../components/base/Text';
import { Screen } from '../../components/layout/Screen';
import { formatDate } from '../../localization/formatDates';
import { appendUnit, formatInputNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { createDateParser } from '../../services/import/dateCells';
import type { ImportOptions, ImportQuestion } from '../../services/import/importTypes';
import { parseDecimal } from '../../utils/parseDecimal';

interface Choice {
  /** The example as this choice reads it. */
  title: string;
  subtitle: string;
  answer: ImportOptions;
}

function listChoices({ option, example }: ImportQuestion): Choice[] {
  switch (option) {
    case 'dateOrder':
      return (['dmy', 'mdy'] as const).map((dateOrder) => {
        const date = createDateParser(dateOrder)(example)?.date;
        const title = date ? formatDate(date, 'withYear') : example;
        return { title, subtitle: getText(`import.answers.${dateOrder}`), answer: { dateOrder } };
      });
    case 'weightUnit':
      return (['kg', 'lb'] as const).map((weightUnit) => ({
        title: appendUnit(example, weightUnit),
        subtitle: getText(`import.answers.${weightUnit}`),
        answer: { weightUnit },
      }));
    case 'decimalSeparator':
      return ([',', '.'] as const).map((decimalSeparator) => ({
        title: formatInputNumber(parseDecimal(example, decimalSeparator), 3),
        subtitle: getText(
          example.includes(decimalSeparator)
            ? 'import.answers.decimals'
            : 'import.answers.thousands',
        ),
        answer: { decimalSeparator },
      }));
  }
}

interface QuestionStepProps {
  header: ReactNode;
  question: ImportQuestion;
  isPending: boolean;
  onAnswer: (answer: ImportOptions) => void;
}

/** No choice is preselected, because a wrong default would misread the whole file. */
export function QuestionStep({ header, question, isPending, onAnswer }: QuestionStepProps) {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const choices = listChoices(question);
  const selectedChoice = selectedIndex === null ? undefined : choices[selectedIndex];
  const title = getText(`import.questions.${question.option}.title`);

  return (
    <Screen
      header={header}
      footer={
        <Button
          title={getText('common.continue')}
          isDisabled={!selectedChoice}
          isLoading={isPending}
          onPress={() => selectedChoice && onAnswer(selectedChoice.answer)}
        />
      }
    >
      <Column gap="xs">
        <Heading variant="title">{title}</Heading>
        <Text color="textSecondary">
          {getText(`import.questions.${question.option}.message`, { example: question.example })}
        </Text>
      </Column>
      <Column gap="md" role="radiogroup" aria-label={title}>
        {choices.map((choice, index) => (
          <OptionCard
            key={choice.subtitle}
            title={choice.title}
            subtitle={choice.subtitle}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </Column>
    </Screen>
  );
}

import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { ProgressBar } from '../../components/base/ProgressBar';
import { Column, Row } from '../../components/base/Stack';
import { Caption, Text } from '../../components/base/Text';
import { getText } from '../../localization/text';

interface MeasureRowProps {
  label: string;
  /** Null is drawn as a dash and an empty bar. */
  subjectValue: number | null;
  alternativeValue: number | null;
  formatValue: (value: number) => string;
}

/** Two bars that grow outwards from the centre. The larger value fills its bar. */
export function MeasureRow({
  label,
  subjectValue,
  alternativeValue,
  formatValue,
}: MeasureRowProps) {
  const styles = useStyles();
  const maxValue = Math.max(subjectValue ?? 0, alternativeValue ?? 0);
  const getFraction = (value: number | null) => (value ? value / maxValue : 0);
  const getValueText = (value: number | null) =>
    value === null ? getText('nutrients.unknown') : formatValue(value);
  const subject = getValueText(subjectValue);
  const alternative = getValueText(alternativeValue);

  return (
    <Column
      accessible
      role="img"
      aria-label={getText('compare.measure', { label, subject, alternative })}
      gap="xs"
    >
      <Row gap="sm">
        <Text variant="bodyStrong" isTabular style={styles.value}>
          {subject}
        </Text>
        <Caption align="center" style={styles.label}>
          {label}
        </Caption>
        <Text variant="bodyStrong" align="right" isTabular style={styles.value}>
          {alternative}
        </Text>
      </Row>
      <Row gap="sm">
        <View style={[styles.bar, styles.mirrored]}>
          <ProgressBar fraction={getFraction(subjectValue)} color="textSecondary" />
        </View>
        <View style={styles.bar}>
          <ProgressBar fraction={getFraction(alternativeValue)} />
        </View>
      </Row>
    </Column>
  );
}

const useStyles = makeStyles({
  value: { minWidth: 52 },
  label: { flex: 1 },
  bar: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});

import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { IconTile } from '../../components/base/IconTile';
import { Row } from '../../components/base/Stack';
import { Caption, Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { FoodTile } from '../../components/food/FoodTile';
import { calculateProteinPer100Kcal, type ComparedFood } from '../../domain/comparison';
import { formatGrams, formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { COMPACT_FONT_SCALE_LIMIT } from '../../theme/tokens';
import { MeasureRow } from './MeasureRow';

interface SideProps {
  label: string;
  food: ComparedFood | null;
  /** Omit it for a side that cannot change. */
  onChange?: () => void;
}

function Side({ label, food, onChange }: SideProps) {
  const styles = useStyles();
  const name = food?.name ?? getText('compare.noAlternative');
  const content = (
    <>
      {food ? <FoodTile name={food.name} /> : <IconTile icon="add" />}
      <Row gap="xs" style={styles.label}>
        <Caption>{label}</Caption>
        {onChange && <Icon name="chevron-down" size={13} color="textSecondary" />}
      </Row>
      <Text
        variant="bodyStrong"
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {name}
      </Text>
      {food?.brand ? (
        <Caption align="center" numberOfLines={1}>
          {food.brand}
        </Caption>
      ) : null}
    </>
  );

  if (!onChange) return <View style={styles.side}>{content}</View>;
  return (
    <Touchable
      aria-label={getText('compare.change', { label, name })}
      onPress={onChange}
      style={styles.side}
    >
      {content}
    </Touchable>
  );
}

interface ComparisonCardProps {
  subjectLabel: string;
  subject: ComparedFood;
  alternative: ComparedFood | null;
  onChangeSubject?: () => void;
  onChangeAlternative: () => void;
}

const formatProtein = (grams: number) => formatGrams(grams, 1);

export function ComparisonCard(props: ComparisonCardProps) {
  const { subject, alternative } = props;
  const hasMixedUnits = alternative !== null && alternative.basis !== subject.basis;
  const unit = getText(hasMixedUnits ? 'compare.eitherUnit' : `units.${subject.basis}`);

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Side label={props.subjectLabel} food={subject} onChange={props.onChangeSubject} />
        <Side
          label={getText('compare.alternative')}
          food={alternative}
          onChange={props.onChangeAlternative}
        />
      </Row>
      <MeasureRow
        label={getText('compare.kcalPer100', { unit })}
        subjectValue={subject.kcal100}
        alternativeValue={alternative && alternative.kcal100}
        formatValue={formatNumber}
      />
      <MeasureRow
        label={getText('compare.proteinPer100', { unit })}
        subjectValue={subject.protein100}
        alternativeValue={alternative && alternative.protein100}
        formatValue={formatProtein}
      />
      <MeasureRow
        label={getText('compare.proteinPer100Kcal')}
        subjectValue={calculateProteinPer100Kcal(subject)}
        alternativeValue={alternative && calculateProteinPer100Kcal(alternative)}
        formatValue={formatProtein}
      />
      {hasMixedUnits && (
        <Caption align="center">
          {getText('compare.mixedUnits', {
            subjectUnit: getText(`units.${subject.basis}`),
            alternativeUnit: getText(`units.${alternative.basis}`),
          })}
        </Caption>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  side: { flex: 1, alignItems: 'center' },
  label: { marginTop: spacing.xs },
}));

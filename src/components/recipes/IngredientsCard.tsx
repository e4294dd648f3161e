import { makeStyles } from '@rneui/themed';
import { useImperativeHandle, useRef } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useServices } from '../../context/ServicesContext';
import { getText } from '../../localization/text';
import { Card } from '../base/Card';
import { IconButton } from '../base/IconButton';
import { Column, Row } from '../base/Stack';
import { Caption, Heading } from '../base/Text';
import { FieldError } from '../form/TextField';
import { IngredientRow } from './IngredientRow';
import { useIngredientList } from './useIngredientList';
import type { RecipeForm } from './useRecipeForm';

interface IngredientsCardProps {
  form: RecipeForm;
  /** The screen's scroll view, which follows a dragged row. */
  scrollRef: AnimatedRef<ScrollView>;
}

export function IngredientsCard({ form, scrollRef }: IngredientsCardProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const list = useIngredientList(form);
  const cardTopRef = useRef(0);
  // The form focuses its first invalid field, which brings this card's error into view.
  useImperativeHandle(list.fieldRef, () => ({
    focus: () => scrollRef.current?.scrollTo({ y: cardTopRef.current }),
  }));

  return (
    <Card
      style={styles.card}
      onLayout={(event) => {
        cardTopRef.current = event.nativeEvent.layout.y;
      }}
    >
      <Column style={styles.header}>
        <Row justify="space-between">
          <Heading>{getText('recipeEditor.ingredients')}</Heading>
          <IconButton
            icon="add"
            label={getText('recipeEditor.addIngredient')}
            variant="secondary"
            diameter={34}
            onPress={list.addItem}
          />
        </Row>
        <FieldError message={list.error} />
        {list.items.length === 0 && (
          <Caption style={styles.hint}>{getText('recipeEditor.noIngredients')}</Caption>
        )}
      </Column>
      <Sortable.Grid
        data={list.items}
        renderItem={({ item, index }) => <IngredientRow item={item} index={index} list={list} />}
        customHandle
        scrollableRef={scrollRef}
        overDrag="vertical"
        activeItemScale={1.02}
        dragActivationDelay={0}
        onDragStart={() => haptics.playLightImpact()}
        onDragEnd={({ data, toIndex }) => {
          const item = data[toIndex];
          if (item) list.moveItem(item, toIndex);
        }}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { paddingHorizontal: 0, paddingTop: spacing.sm, paddingBottom: spacing.md, gap: 0 },
  header: { paddingLeft: spacing.lg, paddingRight: 10 },
  hint: { paddingBottom: spacing.xs },
}));

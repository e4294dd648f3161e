import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { IconButton } from '../../components/base/IconButton';
import { showToast } from '../../components/feedback/toasts';
import { OpenFoodFactsCredit } from '../../components/food/OpenFoodFactsCredit';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ComparedFood } from '../../domain/comparison';
import { isOpenFoodFactsProduct, type Food } from '../../domain/records/food';
import { useFoodChooser } from '../../hooks/useFoodChooser';
import { getText } from '../../localization/text';
import { AlternativeList } from './AlternativeList';
import { CompareLoading, CompareLocked } from './CompareStates';
import { ComparisonCard } from './ComparisonCard';
import { useAlternatives } from './useAlternatives';

interface ComparisonProps {
  subject: ComparedFood;
  subjectLabel: string;
  onChangeSubject?: () => void;
  renderFooter: (alternative: Food | null) => ReactNode;
}

export function Comparison({ subject, renderFooter, ...cardProps }: ComparisonProps) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const alternatives = useAlternatives(subject);
  const { localFoods, products, incompleteHits, selectedFood } = alternatives;
  const selectedId = selectedFood?.id;

  // The card shows the selection. A screen that is covered by the scanner cannot scroll yet.
  useFocusEffect(
    useCallback(() => {
      if (selectedId) scrollRef.current?.scrollTo({ y: 0 });
    }, [selectedId]),
  );

  function addFood(food: Food): void {
    if (food.id === subject.id) showToast(getText('compare.sameFood'));
    else alternatives.addFood(food);
  }

  const { openScanner, openSearch } = useFoodChooser(getText('compare.pickAlternative'), addFood);
  if (alternatives.isLocked) return <CompareLocked />;
  if (alternatives.isLoading) return <CompareLoading />;

  const hasProducts =
    incompleteHits.length > 0 || [subject, ...localFoods, ...products].some(isOpenFoodFactsProduct);
  const scanButton = (
    <IconButton
      icon="barcode-outline"
      label={getText('compare.scanAlternative')}
      onPress={openScanner}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={getText('compare.title')} actions={scanButton} />}
      footer={renderFooter(selectedFood)}
      scrollRef={scrollRef}
    >
      <ComparisonCard
        {...cardProps}
        subject={subject}
        alternative={selectedFood}
        onChangeAlternative={openSearch}
      />
      <AlternativeList
        alternatives={alternatives}
        subjectBasis={subject.basis}
        onPickFood={addFood}
        onSearch={openSearch}
      />
      {hasProducts && <OpenFoodFactsCredit />}
    </Screen>
  );
}

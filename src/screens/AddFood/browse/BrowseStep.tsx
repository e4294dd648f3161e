import { makeStyles } from '@rneui/themed';

import { Button } from '../../../components/base/Button';
import { Column } from '../../../components/base/Stack';
import { Text } from '../../../components/base/Text';
import { SearchField } from '../../../components/form/SearchField';
import { MacroLine } from '../../../components/nutrition/MacroLine';
import { sumNutrients } from '../../../domain/nutrition';
import type { DiaryEntry } from '../../../domain/records/diaryEntry';
import { usePreparedFoodSearch } from '../../../hooks/useFoodSearch';
import { formatKcal } from '../../../localization/formatNumbers';
import { getText } from '../../../localization/text';
import { closeAddFood, type AddFoodStep } from '../../../stores/addFoodStore';
import { SheetFooter } from '../SheetFooter';
import type { StepProps } from '../stepProps';
import { BrowseHeader } from './BrowseHeader';
import { BrowseTabBar } from './BrowseTabBar';
import { SearchResults } from './SearchResults';
import { Shortcuts } from './Shortcuts';
import { TabContent } from './TabContent';
import type { BrowseState } from './useBrowseState';

interface BrowseStepProps extends StepProps {
  state: BrowseState;
  focusesSearch: boolean | undefined;
  onStep: (step: AddFoodStep) => void;
}

function AddedSummary({ entries }: { entries: DiaryEntry[] }) {
  const totals = sumNutrients(entries);
  return (
    <SheetFooter>
      <Column isFlexible role="status">
        <Text variant="bodyStrong">{getText('addFood.addedCount', { count: entries.length })}</Text>
        <MacroLine prefix={formatKcal(totals.kcal)} grams={totals} />
      </Column>
      <Button
        title={getText('common.done')}
        onPress={closeAddFood}
        style={useStyles().doneButton}
      />
    </SheetFooter>
  );
}

export function BrowseStep({ state, focusesSearch, onStep, ...props }: BrowseStepProps) {
  const styles = useStyles();
  const { search, addedEntries } = state;
  const listProps = { state, destination: props.destination, onStep };
  usePreparedFoodSearch();

  return (
    <Column isFlexible>
      <BrowseHeader {...props} />
      <Column gap="sm" style={styles.controls}>
        <SearchField
          placeholder={getText('addFood.search')}
          value={search.text}
          onChangeText={search.setText}
          onSubmitEditing={search.submitText}
          autoFocus={focusesSearch}
          isOnSurface
        />
        {search.isBlank && <Shortcuts destination={props.destination} onStep={onStep} />}
      </Column>
      {search.isBlank && <BrowseTabBar tab={state.tab} onChange={state.setTab} />}
      <Column isFlexible>
        {search.isBlank ? <TabContent {...listProps} /> : <SearchResults {...listProps} />}
      </Column>
      {addedEntries.length > 0 && <AddedSummary entries={addedEntries} />}
    </Column>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  doneButton: { minWidth: 120 },
}));

import { makeStyles } from '@rneui/themed';

import { Column } from '../../../components/base/Stack';
import { SearchField } from '../../../components/form/SearchField';
import { usePrepareFoodSearch } from '../../../hooks/useFoodSearch';
import { getText } from '../../../localization/text';
import type { AddFoodStep } from '../../../stores/addFoodStore';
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

export function BrowseStep({ state, focusesSearch, onStep, ...props }: BrowseStepProps) {
  const styles = useStyles();
  const { search } = state;
  const listProps = { state, destination: props.destination, onStep };
  const prepareFoodSearch = usePrepareFoodSearch();

  return (
    <Column isFlexible>
      <BrowseHeader {...props} />
      <Column gap="sm" style={styles.controls}>
        <SearchField
          placeholder={getText('addFood.search')}
          value={search.text}
          onChangeText={search.setText}
          onFocus={prepareFoodSearch}
          onSubmitEditing={search.submitText}
          autoFocus={focusesSearch}
          isOnSurface
        />
        {search.isBlank && <Shortcuts destination={props.destination} onStep={onStep} />}
      </Column>
      {search.isBlank && <BrowseTabBar tab={state.tab} onChange={state.setTab} />}
      {search.isBlank ? (
        <TabContent key={state.tab} {...listProps} />
      ) : (
        <SearchResults {...listProps} />
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
}));

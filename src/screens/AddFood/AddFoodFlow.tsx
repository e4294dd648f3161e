import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { getMealForHour, isQuickEntry, type Destination } from '../../domain/diary';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { closeAddFood, type AddFoodRequest } from '../../stores/addFoodStore';
import { useDateStore } from '../../stores/dateStore';
import { BrowseStep } from './browse/BrowseStep';
import { useBrowseState } from './browse/useBrowseState';
import { EditEntryStep } from './entry/EditEntryStep';
import { QuantityStep } from './entry/QuantityStep';
import { QuickAddStep } from './entry/QuickAddStep';
import { leaveStep } from './unsavedInput';

export function AddFoodFlow({ request }: { request: AddFoodRequest }) {
  const { clock } = useServices();
  const [step, setStep] = useState(request.firstStep);
  const [destination, setDestination] = useState<Destination>(() => ({
    date: useDateStore.getState().selectedDate,
    meal: getMealForHour(clock.getNow().getHours()),
    ...request.destination,
  }));
  // Held here, so that it survives a visit to another step.
  const browseState = useBrowseState(destination);

  const canReturnToBrowse = request.firstStep.name === 'browse' && step.name !== 'browse';
  const goBack = () =>
    leaveStep(canReturnToBrowse ? () => setStep({ name: 'browse' }) : closeAddFood);
  useAndroidBack(useIsFocused(), goBack);

  const stepProps = { destination, onDestinationChange: setDestination, onBack: goBack };
  switch (step.name) {
    case 'browse':
      return (
        <BrowseStep
          {...stepProps}
          state={browseState}
          focusesSearch={step.focusesSearch}
          onStep={setStep}
        />
      );
    case 'quantity':
      return <QuantityStep {...stepProps} item={step.item} amount={step.amount} />;
    case 'quickAdd':
      return <QuickAddStep {...stepProps} entry={null} />;
    case 'edit':
      return isQuickEntry(step.entry) ? (
        <QuickAddStep {...stepProps} entry={step.entry} />
      ) : (
        <EditEntryStep {...stepProps} entry={step.entry} />
      );
  }
}

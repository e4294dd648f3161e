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
import { useCloseOnNewDay } from './useCloseOnNewDay';

export function AddFoodFlow({ request }: { request: AddFoodRequest }) {
  const { clock } = useServices();
  const [step, setStep] = useState(request.firstStep);
  const [browseDestination, setBrowseDestination] = useState<Destination>(() => ({
    date: useDateStore.getState().selectedDate,
    meal: getMealForHour(clock.getNow().getHours()),
    ...request.destination,
  }));
  // A meal or a date that is picked for one entry does not outlive that entry's step.
  const [entryDestination, setEntryDestination] = useState<Destination | null>(null);
  // Held here, so that it survives a visit to another step.
  const browseState = useBrowseState(browseDestination);
  useCloseOnNewDay();

  function exitStep() {
    if (request.firstStep.name !== 'browse' || step.name === 'browse') {
      closeAddFood();
      return;
    }
    setEntryDestination(null);
    setStep({ name: 'browse' });
  }

  const goBack = () => leaveStep(exitStep);
  useAndroidBack(true, goBack);

  const stepProps = {
    destination: entryDestination ?? browseDestination,
    onDestinationChange: setEntryDestination,
    onBack: goBack,
  };
  switch (step.name) {
    case 'browse':
      return (
        <BrowseStep
          destination={browseDestination}
          onDestinationChange={setBrowseDestination}
          onBack={goBack}
          state={browseState}
          focusesSearch={step.focusesSearch}
          onStep={setStep}
        />
      );
    case 'quantity':
      return (
        <QuantityStep
          {...stepProps}
          item={step.item}
          amount={step.amount}
          onFoodDeleted={exitStep}
        />
      );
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

import type { Destination } from '../../domain/diary';

export interface StepProps {
  destination: Destination;
  onDestinationChange: (destination: Destination) => void;
  onBack: () => void;
}

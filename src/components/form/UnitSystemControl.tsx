import { UNIT_SYSTEMS, type UnitSystem } from '../../domain/units';
import { getText } from '../../localization/text';
import { SegmentedControl } from '../base/SegmentedControl';

interface UnitSystemControlProps {
  value: UnitSystem;
  onChange: (unitSystem: UnitSystem) => void;
}

export function UnitSystemControl(props: UnitSystemControlProps) {
  const options = UNIT_SYSTEMS.map((value) => ({
    value,
    label: getText(`settings.unitSystems.${value}`),
  }));
  return <SegmentedControl {...props} label={getText('settings.units')} options={options} />;
}

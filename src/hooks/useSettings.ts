import { getWeightUnit, type WeightUnit } from '../domain/units';
import { SETTINGS, type Settings } from '../services/settings/settings';
import { useLocalValue } from './useLocalValue';

/** Screens mount after the settings have loaded, so they never see the default by mistake. */
export function useSettings(): Settings {
  return useLocalValue(SETTINGS) ?? SETTINGS.defaultValue;
}

export function useWeightUnit(): WeightUnit {
  return getWeightUnit(useSettings().unitSystem);
}

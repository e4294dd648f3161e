import { useNavigation } from '@react-navigation/native';

import { MIN_TARGET_KCAL } from '../../domain/limits';
import { MACROS } from '../../domain/nutrition';
import { getTargetGrams, PRESETS } from '../../domain/targets';
import { formatKcal } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { Card } from '../base/Card';
import { OptionCard } from '../base/OptionCard';
import { SegmentedControl } from '../base/SegmentedControl';
import { Column } from '../base/Stack';
import { Caption } from '../base/Text';
import { Notice } from '../feedback/Notice';
import { FieldRow } from '../form/FieldRow';
import { NumberField } from '../form/FormField';
import { MacroSplitBar } from '../nutrition/MacroSplitBar';
import { PresetKcalField } from './PresetKcalField';
import { MANUAL_ORIGINS, PRESET_NAMES } from './targetsSchema';
import { TargetSummary, UNKNOWN_GRAMS } from './TargetSummary';
import { TargetWarnings } from './TargetWarnings';
import type { TargetsForm } from './useTargetsForm';

interface TargetChooserProps {
  form: TargetsForm;
}

function SuggestedPanel({ form: { targets } }: TargetChooserProps) {
  const navigation = useNavigation();
  if (!targets) {
    const onPress = () => navigation.navigate('WeighInEditor');
    const action = { label: getText('targets.addWeighIn'), onPress };
    return <Notice tone="warning" message={getText('targets.noWeight')} action={action} />;
  }
  return (
    <>
      <Card>
        <TargetSummary targets={targets} />
        <Caption align="center">{getText('targets.suggestedHint')}</Caption>
      </Card>
      {targets.kcal === MIN_TARGET_KCAL && (
        <Notice message={getText('targets.suggestedFloor', { kcal: formatKcal(targets.kcal) })} />
      )}
    </>
  );
}

function PresetPanel({ form }: TargetChooserProps) {
  return (
    <>
      <Card>
        <TargetSummary
          targets={form.targets}
          kcalField={<PresetKcalField control={form.control} />}
        />
      </Card>
      <TargetWarnings targets={form.targets} />
      <Column role="radiogroup" aria-label={getText('targets.presetLabel')} gap="md">
        {PRESET_NAMES.map((presetName) => (
          <OptionCard
            key={presetName}
            title={getText(`targets.presets.${presetName}`)}
            subtitle={getText('targets.presetSplit', PRESETS[presetName])}
            isSelected={presetName === form.values.presetName}
            onPress={() => form.selectPreset(presetName)}
          />
        ))}
      </Column>
    </>
  );
}

function CustomPanel({ form: { control, targets } }: TargetChooserProps) {
  return (
    <>
      <Card>
        <NumberField
          control={control}
          name="kcal"
          label={getText('targets.kcalLabel')}
          suffix={getText('units.kcal')}
          keyboardType="number-pad"
        />
        <FieldRow>
          {MACROS.map((macro) => (
            <NumberField
              key={macro}
              control={control}
              name={`${macro}G`}
              label={getText(`nutrients.${macro}`)}
              suffix={getText('units.g')}
            />
          ))}
        </FieldRow>
        <MacroSplitBar grams={targets ? getTargetGrams(targets) : UNKNOWN_GRAMS} />
      </Card>
      <TargetWarnings targets={targets} />
    </>
  );
}

const PANELS = { suggested_start: SuggestedPanel, preset: PresetPanel, custom: CustomPanel };

export function TargetChooser({ form }: TargetChooserProps) {
  const Panel = PANELS[form.values.origin];
  return (
    <>
      <SegmentedControl
        label={getText('targets.method')}
        options={MANUAL_ORIGINS.map((value) => ({
          value,
          label: getText(`targets.origins.${value}`),
        }))}
        value={form.values.origin}
        onChange={form.selectOrigin}
      />
      <Panel form={form} />
    </>
  );
}

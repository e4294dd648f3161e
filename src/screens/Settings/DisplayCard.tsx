import { Card } from '../../components/base/Card';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { Column } from '../../components/base/Stack';
import { Text } from '../../components/base/Text';
import { UnitSystemControl } from '../../components/form/UnitSystemControl';
import { useServices } from '../../context/ServicesContext';
import { runAction } from '../../hooks/useAction';
import { useSettings } from '../../hooks/useSettings';
import { getText } from '../../localization/text';
import { THEME_PREFERENCES, updateSettings, type Settings } from '../../services/settings/settings';

export function DisplayCard() {
  const services = useServices();
  const settings = useSettings();

  function changeSettings(changes: Partial<Settings>) {
    void runAction(() => updateSettings(services, changes));
  }

  return (
    <Card>
      <Column gap="sm">
        <Text variant="bodyMedium">{getText('settings.units')}</Text>
        <UnitSystemControl
          value={settings.unitSystem}
          onChange={(unitSystem) => changeSettings({ unitSystem })}
        />
      </Column>
      <Column gap="sm">
        <Text variant="bodyMedium">{getText('settings.theme')}</Text>
        <SegmentedControl
          label={getText('settings.theme')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: getText(`settings.themes.${value}`),
          }))}
          value={settings.theme}
          onChange={(theme) => changeSettings({ theme })}
        />
      </Column>
    </Card>
  );
}

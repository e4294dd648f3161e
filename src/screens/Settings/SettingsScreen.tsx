import { useNavigation } from '@react-navigation/native';

import { ListCard } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/ScreenHeader';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { getText } from '../../localization/text';
import { DisplayCard } from './DisplayCard';
import { useSettingsSummaries } from './useSettingsSummaries';

const ARTICLE_ROWS = [
  { name: 'privacy', icon: 'shield-checkmark-outline' },
  { name: 'health', icon: 'heart-outline' },
  { name: 'terms', icon: 'document-text-outline' },
] as const;

export function SettingsScreen() {
  const navigation = useNavigation();
  const summaries = useSettingsSummaries();

  return (
    <Screen header={<TabHeader title={getText('tabs.settings')} />}>
      <ListCard>
        <ListRow
          icon="pie-chart-outline"
          title={getText('targets.title')}
          subtitle={summaries.targets}
          hasChevron
          onPress={() => navigation.navigate('Targets')}
        />
        <ListRow
          icon="body-outline"
          title={getText('profile.title')}
          subtitle={summaries.profile}
          hasChevron
          onPress={() => navigation.navigate('Profile')}
        />
      </ListCard>

      <ListCard>
        <ListRow
          icon="person-circle-outline"
          title={getText('settings.account')}
          subtitle={summaries.account}
          hasChevron
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow
          icon="sparkles-outline"
          title={getText('paywall.title')}
          subtitle={summaries.pro}
          hasChevron
          onPress={() => navigation.navigate('Paywall', {})}
        />
        <ListRow
          icon="archive-outline"
          title={getText('settings.yourData')}
          subtitle={getText('settings.yourDataHint')}
          hasChevron
          onPress={() => navigation.navigate('YourData')}
        />
      </ListCard>

      <SectionLabel>{getText('settings.display')}</SectionLabel>
      <DisplayCard />

      <SectionLabel>{getText('settings.information')}</SectionLabel>
      <ListCard>
        {ARTICLE_ROWS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={getText(`articles.${name}.title`)}
            hasChevron
            onPress={() => navigation.navigate('Article', { name })}
          />
        ))}
        <ListRow
          icon="information-circle-outline"
          title={getText('about.title')}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Screen>
  );
}

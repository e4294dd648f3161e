import Constants from 'expo-constants';

import { ListCard } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { AppIdentity } from '../../components/layout/AppIdentity';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { useServices } from '../../context/ServicesContext';
import { runAction } from '../../hooks/useAction';
import { getText } from '../../localization/text';
import { OPEN_FOOD_FACTS_URL } from '../../services/openFoodFacts/client';

const CREDIT_URLS = {
  usda: 'https://fdc.nal.usda.gov',
  openFoodFacts: OPEN_FOOD_FACTS_URL,
  odbl: 'https://opendatacommons.org/licenses/odbl/1-0/',
  inter: 'https://rsms.me/inter/',
  ionicons: 'https://ionic.io/ionicons',
};

function CreditList({ names }: { names: (keyof typeof CREDIT_URLS)[] }) {
  const { links } = useServices();
  return (
    <ListCard>
      {names.map((name) => (
        <ListRow
          key={name}
          title={getText(`about.credits.${name}.title`)}
          subtitle={getText(`about.credits.${name}.subtitle`)}
          trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
          onPress={() => void runAction(() => links.openUrl(CREDIT_URLS[name]))}
        />
      ))}
    </ListCard>
  );
}

export function AboutScreen() {
  const version = Constants.expoConfig?.version ?? getText('nutrients.unknown');
  return (
    <Screen header={<ScreenHeader title={getText('about.title')} />}>
      <AppIdentity caption={getText('about.version', { version })} />
      <SectionLabel>{getText('about.foodData')}</SectionLabel>
      <CreditList names={['usda', 'openFoodFacts', 'odbl']} />
      <SectionLabel>{getText('about.design')}</SectionLabel>
      <CreditList names={['inter', 'ionicons']} />
    </Screen>
  );
}

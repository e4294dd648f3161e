import { Card } from '../../components/base/Card';
import { Column } from '../../components/base/Stack';
import { Heading, Text } from '../../components/base/Text';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';

const SECTION_KEYS = {
  privacy: [
    'privacy.device',
    'privacy.openFoodFacts',
    'privacy.account',
    'privacy.estimates',
    'privacy.camera',
    'privacy.sharing',
    'privacy.deletion',
  ],
  health: ['health.advice', 'health.doctor', 'health.estimates', 'health.support'],
  terms: ['terms.scope', 'terms.payment', 'terms.cancellation', 'terms.lapse', 'terms.limits'],
} as const;

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const { name } = route.params;
  return (
    <Screen header={<ScreenHeader title={getText(`articles.${name}.title`)} />}>
      {SECTION_KEYS[name].map((key) => (
        // Focusable, so that a hardware keyboard can scroll a page without controls.
        <Card key={key} tabIndex={0}>
          <Column gap="xs">
            <Heading>{getText(`articles.${key}.heading`)}</Heading>
            <Text color="textSecondary" selectable>
              {getText(`articles.${key}.body`)}
            </Text>
          </Column>
        </Card>
      ))}
    </Screen>
  );
}

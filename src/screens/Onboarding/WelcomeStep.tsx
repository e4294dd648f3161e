import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';

import { Button } from '../../components/base/Button';
import { Column, Row } from '../../components/base/Stack';
import { AppIdentity } from '../../components/layout/AppIdentity';
import { FeatureList } from '../../components/layout/FeatureList';
import { Screen } from '../../components/layout/Screen';
import { useServices } from '../../context/ServicesContext';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { getText } from '../../localization/text';

const HIGHLIGHTS = [
  { name: 'log', icon: 'barcode-outline' },
  { name: 'trend', icon: 'analytics-outline' },
  { name: 'private', icon: 'phone-portrait-outline' },
] as const;

export function WelcomeStep({ onStart }: { onStart: () => void }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { apiUrl } = useServices();
  // In a short window the buttons would cover the highlights.
  const hasHighlights = !useIsShortWindow();
  const footer = (
    <>
      <Button title={getText('onboarding.start')} onPress={onStart} />
      {apiUrl !== null && (
        <Button
          title={getText('onboarding.signIn')}
          variant="secondary"
          onPress={() => navigation.navigate('Account')}
        />
      )}
      <Row wraps justify="center">
        <Button
          title={getText('onboarding.restore')}
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('Restore')}
        />
        <Button
          title={getText('onboarding.import')}
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('Import')}
        />
      </Row>
    </>
  );

  return (
    <Screen header={null} footer={footer}>
      <Column justify="center" gap="xl" style={styles.content}>
        <AppIdentity caption={getText('onboarding.tagline')} />
        {hasHighlights && (
          <FeatureList
            features={HIGHLIGHTS.map(({ name, icon }) => ({
              icon,
              title: getText(`onboarding.highlights.${name}.title`),
              subtitle: getText(`onboarding.highlights.${name}.subtitle`),
            }))}
          />
        )}
      </Column>
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingTop: spacing.lg },
}));

import { makeStyles } from '@rneui/themed';
import { ScrollView } from 'react-native-gesture-handler';

import { Icon } from '../../../components/base/Icon';
import { Row } from '../../../components/base/Stack';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { useIsPro } from '../../../hooks/usePro';
import { getText } from '../../../localization/text';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';
import { BROWSE_TABS, type BrowseTab } from './useBrowseState';

export function BrowseTabBar({
  tab,
  onChange,
}: {
  tab: BrowseTab;
  onChange: (tab: BrowseTab) => void;
}) {
  const styles = useStyles();
  const isPro = useIsPro();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Row role="tablist" gap="md" justify="space-between" style={styles.tabs}>
        {BROWSE_TABS.map((name) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === tab}
            onPress={() => onChange(name)}
            style={[styles.tab, name === tab && styles.selectedTab]}
          >
            <Text variant="captionStrong" color={name === tab ? 'primary' : 'textSecondary'}>
              {getText(`addFood.tabs.${name}`)}
            </Text>
            {name === 'pantry' && !isPro && (
              <Icon name="lock-closed" size={11} color="textSecondary" />
            )}
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  tabs: { flexGrow: 1, borderBottomWidth: 1, borderBottomColor: colors.divider },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_TARGET,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.primary },
}));

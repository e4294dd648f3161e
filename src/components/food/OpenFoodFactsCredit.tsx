import { makeStyles } from '@rneui/themed';

import { useServices } from '../../context/ServicesContext';
import { runAction } from '../../hooks/useAction';
import { getText } from '../../localization/text';
import { OPEN_FOOD_FACTS_URL } from '../../services/openFoodFacts/client';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { Caption } from '../base/Text';
import { Touchable } from '../base/Touchable';

/** The ODbL requires this on every screen that shows Open Food Facts data. */
export function OpenFoodFactsCredit() {
  const styles = useStyles();
  const { links } = useServices();
  return (
    <Touchable
      role="link"
      onPress={() => void runAction(() => links.openUrl(OPEN_FOOD_FACTS_URL))}
      style={styles.link}
    >
      <Caption align="center" style={styles.text}>
        {getText('openFoodFacts.credit')}
      </Caption>
    </Touchable>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  link: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.lg },
  text: { textDecorationLine: 'underline' },
}));

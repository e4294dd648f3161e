import { makeStyles } from '@rneui/themed';
import { Image } from 'react-native';

import appIcon from '../../assets/icon.png';
import { getText } from '../../localization/text';
import { COMPACT_FONT_SCALE_LIMIT, radii } from '../../theme/tokens';
import { Column } from '../base/Stack';
import { Heading, Text } from '../base/Text';

/** The app's mark and name, above `caption`. */
export function AppIdentity({ caption }: { caption: string }) {
  const styles = useStyles();
  return (
    <Column align="center" gap="xs">
      <Image source={appIcon} aria-hidden style={styles.icon} />
      <Heading variant="hero" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {getText('about.appName')}
      </Heading>
      <Text color="textSecondary" align="center">
        {caption}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  icon: { width: 88, height: 88, borderRadius: radii.sheet, marginBottom: spacing.md },
}));

import { makeStyles } from '@rneui/themed';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_TARGET, radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from '../base/Icon';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const DEFAULT_ICONS = {
  primary: 'information-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface NoticeProps {
  message: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message with an optional next step. */
export function Notice({ message, tone = 'primary', icon, action }: NoticeProps) {
  const styles = useStyles();
  const backgroundColor = useColors()[`${tone}Container`];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <Row gap="sm" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={tone} />
      <Text
        variant="caption"
        role={tone === 'primary' ? undefined : 'alert'}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionStrong" color={tone} align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  notice: { borderRadius: radii.control, paddingHorizontal: spacing.md },
  message: { flex: 1, marginVertical: spacing.md },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '40%',
    justifyContent: 'center',
  },
}));

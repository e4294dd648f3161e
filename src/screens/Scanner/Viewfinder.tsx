import { makeStyles } from '@rneui/themed';
import { ActivityIndicator, View } from 'react-native';

import { Row } from '../../components/base/Stack';
import { Text } from '../../components/base/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getText } from '../../localization/text';
import { fixedColors } from '../../theme/colors';
import { radii } from '../../theme/tokens';
import type { ScanProblem } from './useCodeHandler';

interface ViewfinderProps {
  isLookingUp: boolean;
  problem: ScanProblem | null;
}

function getStatusText({ isLookingUp, problem }: ViewfinderProps): string {
  if (isLookingUp) return getText('scanner.lookingUp');
  return getText(problem ? `scanner.problems.${problem}` : 'scanner.instruction');
}

export function Viewfinder(props: ViewfinderProps) {
  const styles = useStyles();
  const statusText = getStatusText(props);
  const hasProblem = props.problem !== null && !props.isLookingUp;

  useAnnouncement(statusText);

  return (
    <View style={styles.container}>
      <View style={styles.spacer} />
      <View style={[styles.frame, hasProblem && styles.problemFrame]} />
      <View style={styles.status}>
        <Row gap="sm" style={styles.statusBox}>
          {props.isLookingUp && <ActivityIndicator color={fixedColors.onCamera} aria-hidden />}
          <Text align="center" style={styles.statusText}>
            {statusText}
          </Text>
        </Row>
      </View>
    </View>
  );
}

// The status has a fixed share of the height, so the frame stays still when the text changes.
const useStyles = makeStyles(({ colors, spacing }) => ({
  container: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  spacer: { flex: 2 },
  frame: {
    width: '80%',
    maxWidth: 360,
    aspectRatio: 1.45,
    borderWidth: 3,
    borderColor: fixedColors.onCamera,
    borderRadius: radii.sheet,
  },
  problemFrame: { borderColor: colors.warning },
  status: { flex: 3, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  statusBox: {
    backgroundColor: fixedColors.cameraControl,
    borderRadius: radii.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  statusText: { flexShrink: 1 },
}));

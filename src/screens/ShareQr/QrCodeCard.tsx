import { makeStyles } from '@rneui/themed';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { fixedColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';

/** ISO/IEC 18004 requires this margin around a code. */
const QUIET_ZONE_MODULES = 4;
const BITS_PER_BYTE = 8;
/** Keeps the whole code in view on a wide or short screen. */
const MAX_HEIGHT_FRACTION = 0.6;

interface QrCodeCardProps {
  text: string;
  byteCount: number;
  label: string;
}

export function QrCodeCard({ text, byteCount, label }: QrCodeCardProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const cardSize = Math.min(width - 2 * spacing.lg, height * MAX_HEIGHT_FRACTION);
  // A module holds at most one bit, so this underestimates the count and overestimates the margin.
  const modulesPerSide = Math.sqrt(byteCount * BITS_PER_BYTE);
  const codeSize = (cardSize * modulesPerSide) / (modulesPerSide + 2 * QUIET_ZONE_MODULES);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.card, { width: cardSize, height: cardSize }]}
    >
      <QRCode
        value={text}
        size={Math.floor(codeSize)}
        // A screen is never scratched or torn, and less redundancy gives larger modules.
        ecl="L"
        color={fixedColors.qrForeground}
        backgroundColor={fixedColors.qrBackground}
      />
    </View>
  );
}

const useStyles = makeStyles({
  card: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: fixedColors.qrBackground,
  },
});

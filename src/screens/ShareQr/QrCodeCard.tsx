import { makeStyles } from '@rneui/themed';
import { create as createQrCode } from 'qrcode';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { fixedColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';

/** ISO/IEC 18004 requires this margin around a code. */
const QUIET_ZONE_MODULES = 4;
/** A code on a screen needs little error correction, and less of it gives larger modules. */
const ERROR_CORRECTION_LEVEL = 'L';
/** Keeps the whole code in view on a wide or short screen. */
const MAX_HEIGHT_FRACTION = 0.6;
/** A code with more modules per side may extend into the screen's gutters. */
const DENSE_MODULE_COUNT = 100;

function countModulesPerSide(text: string): number {
  // The mask does not affect the size, and a fixed one skips the search for the best.
  const options = { errorCorrectionLevel: ERROR_CORRECTION_LEVEL, maskPattern: 0 } as const;
  return createQrCode(text, options).modules.size;
}

export function QrCodeCard({ text, label }: { text: string; label: string }) {
  const styles = useStyles();
  const { width, height, scale } = useWindowDimensions();
  const moduleCount = useMemo(() => countModulesPerSide(text), [text]);
  const paddedModuleCount = moduleCount + 2 * QUIET_ZONE_MODULES;
  const maxSize = Math.min(width, height * MAX_HEIGHT_FRACTION);
  const insetSize = maxSize - 2 * spacing.lg;
  const availableSize = moduleCount > DENSE_MODULE_COUNT ? maxSize : insetSize;
  // Whole pixels give every module the same width, which a decoder needs in a dense code.
  const moduleSize = Math.floor((availableSize * scale) / paddedModuleCount) / scale;
  const cardSize = Math.max(insetSize, paddedModuleCount * moduleSize);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.card, { width: cardSize, height: cardSize }]}
    >
      <QRCode
        value={text}
        size={moduleCount * moduleSize}
        ecl={ERROR_CORRECTION_LEVEL}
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

import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { normalizeBarcode } from '../../domain/barcode';
import { isSharePayload } from '../../domain/sharePayload';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { runScreenCallback } from '../../navigation/screenCallback';
import type { ScannedCode } from '../../services/device/camera';
import { lookUpBarcode } from '../../services/foods/lookUpBarcode';

export type ScanProblem = 'unreadable' | 'foreignQr';

type UsableCode = { barcode: string } | { payloadText: string };

const PROBLEM_DURATION_MS = 4000;

export function useCodeHandler({ navigation, route }: ScreenProps<'Scanner'>) {
  const services = useServices();
  const [problem, setProblem] = useState<ScanProblem | null>(null);
  const { onFood } = route.params;

  useEffect(() => {
    if (!problem) return undefined;
    const timeoutId = setTimeout(() => setProblem(null), PROBLEM_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [problem]);

  // The action ignores calls while it is pending, so a code in many frames is handled once.
  const openAction = useAction(async (code: UsableCode) => {
    services.haptics.playLightImpact();
    if ('payloadText' in code) {
      navigation.replace('ImportPreview', code);
      return;
    }

    const lookup = await lookUpBarcode(services, code.barcode);
    if (!navigation.isFocused()) return;
    if (lookup.status === 'draft') {
      navigation.replace('FoodEditor', { draft: lookup.draft, onFood });
      return;
    }
    navigation.goBack();
    runScreenCallback(onFood, lookup.food);
  });

  function handleCode({ format, value }: ScannedCode): void {
    if (format === 'qr' && value !== null) {
      if (isSharePayload(value)) openAction.run({ payloadText: value });
      else setProblem('foreignQr');
      return;
    }
    const barcode = normalizeBarcode(value ?? '');
    if (barcode) openAction.run({ barcode });
    else setProblem('unreadable');
  }

  return {
    problem,
    isLookingUp: openAction.isPending,
    handleCode,
    openBarcode: (barcode: string) => openAction.run({ barcode }),
  };
}

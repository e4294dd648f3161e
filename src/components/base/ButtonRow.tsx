import type { ComponentProps } from 'react';

import { Button } from './Button';
import { Column, Row } from './Stack';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/** Buttons of equal width, which stack when the text is large. */
export function ButtonRow({ buttons }: { buttons: ComponentProps<typeof Button>[] }) {
  const isLargeText = useIsLargeText();
  const Stack = isLargeText ? Column : Row;
  return (
    <Stack gap="sm">
      {buttons.map((button) => (
        <Button key={button.title} isCompact isFlexible={!isLargeText} {...button} />
      ))}
    </Stack>
  );
}

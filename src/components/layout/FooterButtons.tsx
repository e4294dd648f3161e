import type { ComponentProps } from 'react';

import type { Button } from '../base/Button';
import { ButtonRow } from '../base/ButtonRow';

export type FooterButton = ComponentProps<typeof Button>;

/** A secondary and a primary action, at the full height of a footer's button. */
export function FooterButtons(props: { secondary: FooterButton; primary: FooterButton }) {
  return (
    <ButtonRow
      buttons={[
        { ...props.secondary, variant: 'secondary', isCompact: false },
        { ...props.primary, isCompact: false },
      ]}
    />
  );
}

import { Children, type ReactNode } from 'react';

import { Column, Row } from '../base/Stack';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/** Gives its children equal widths, or stacks them when the text is large. */
export function FieldRow({ children }: { children: ReactNode }) {
  if (useIsLargeText()) return <Column gap="md">{children}</Column>;
  return (
    <Row gap="sm" align="flex-start">
      {Children.map(children, (child) => (
        <Column isFlexible>{child}</Column>
      ))}
    </Row>
  );
}

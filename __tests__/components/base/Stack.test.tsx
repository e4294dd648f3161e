import { render, screen } from '@testing-library/react-native';

import { Column } from '../../../src/components/base/Stack';

describe('Column', () => {
  it.each([{ 'aria-hidden': false }, { 'aria-live': 'polite' }, { role: 'radiogroup' }] as const)(
    'keeps its native view with %j',
    (props) => {
      render(<Column {...props} />);
      expect(screen.root).toHaveProp('collapsable', false);
    },
  );
});

import { ScrollView } from 'react-native';

/** The test renderer has no native views, and a sortable list warns if its scroll view has no handle. */
export function provideScrollViewHandle(): void {
  beforeEach(() => {
    jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
  });
}

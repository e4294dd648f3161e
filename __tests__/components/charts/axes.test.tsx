import fc from 'fast-check';

import { createDateLabels, createValueAxis } from '../../../src/components/charts/axes';

const listLabels = (items: { label: string }[]) => items.map((item) => item.label);

describe('createValueAxis', () => {
  it('has distinct labels for weights from 70.1 to 70.7', () => {
    expect(listLabels(createValueAxis([70.1, 70.7], 1).ticks)).toEqual([
      '70.0',
      '70.2',
      '70.4',
      '70.6',
      '70.8',
    ]);
  });

  it('contains its values and has at least two labels, all distinct', () => {
    const arbitraryWeights = fc.array(fc.double({ min: 20, max: 400, noNaN: true }), {
      minLength: 1,
      maxLength: 3,
    });
    const property = fc.property(arbitraryWeights, (weights) => {
      const { domain, ticks } = createValueAxis(weights, 1);
      expect(domain[0]).toBeLessThanOrEqual(Math.min(...weights));
      expect(domain[1]).toBeGreaterThanOrEqual(Math.max(...weights));
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(new Set(listLabels(ticks)).size).toBe(ticks.length);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('createDateLabels', () => {
  it.each([
    ['2027-01-14', ['14 Jan']],
    ['2026-12-16', ['21 Dec', '29 Dec', '6 Jan', '14 Jan']],
    ['2026-10-17', ['Oct', 'Nov', 'Dec', 'Jan']],
    ['2026-01-15', ['Jan', 'Apr', 'Jul', 'Oct', 'Jan']],
  ])('labels the range from %s to 14 January', (startDate, expectedLabels) => {
    const labels = createDateLabels({ startDate, endDate: '2027-01-14' });
    expect(listLabels(labels)).toEqual(expectedLabels);
  });
});

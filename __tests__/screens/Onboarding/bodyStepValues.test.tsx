import {
  convertMeasurements,
  createBodyStepSchema,
} from '../../../src/screens/Onboarding/bodyStepValues';

const METRIC_TEXT = { height: { cm: '176', feet: '', inches: '' }, weight: { kg: '72,4', lb: '' } };
const IMPERIAL_TEXT = {
  height: { cm: '', feet: '5', inches: '11' },
  weight: { kg: '', lb: '180.2' },
};
const ANSWERS = { sex: 'female', birthYear: '1990' };

describe('createBodyStepSchema', () => {
  const metricSchema = createBodyStepSchema('metric', 2027);

  it('reads a decimal comma', () => {
    expect(metricSchema.parse({ ...ANSWERS, ...METRIC_TEXT }).weight).toBe(72.4);
  });

  it('reads blank inches as 0', () => {
    const height = { cm: '', feet: '6', inches: '' };
    const values = { ...ANSWERS, ...IMPERIAL_TEXT, height };

    expect(createBodyStepSchema('imperial', 2027).parse(values).height).toBeCloseTo(182.88);
  });

  it.each([
    ['1906', false],
    ['1907', true],
    ['2014', true],
    ['2015', false],
    ['90', false],
    ['', false],
  ])('validates birthYear="%s" in 2027 as %s', (birthYear, isValid) => {
    expect(metricSchema.safeParse({ ...ANSWERS, ...METRIC_TEXT, birthYear }).success).toBe(isValid);
  });
});

describe('convertMeasurements', () => {
  it('converts typed text to the other unit system', () => {
    expect(convertMeasurements(IMPERIAL_TEXT, 'imperial', 'metric')).toMatchObject({
      height: { cm: '180.3' },
      weight: { kg: '81.7' },
    });
  });

  it('restores 180.2 lb after a switch there and back', () => {
    const metricText = convertMeasurements(IMPERIAL_TEXT, 'imperial', 'metric');

    expect(convertMeasurements(metricText, 'metric', 'imperial').weight.lb).toBe('180.2');
  });

  it('restores 176 cm after a switch there and back', () => {
    const imperialText = convertMeasurements(METRIC_TEXT, 'metric', 'imperial');

    expect(convertMeasurements(imperialText, 'imperial', 'metric').height.cm).toBe('176');
  });

  it('converts again after an edit', () => {
    const editedText = { ...METRIC_TEXT, weight: { kg: '90', lb: '180.2' } };

    expect(convertMeasurements(editedText, 'metric', 'imperial').weight.lb).toBe('198.4');
  });
});

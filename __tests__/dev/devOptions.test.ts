import { formatDevOptions, omitAppliedOptions, parseDevOptions } from '../../dev/devOptions';

const SYSTEM_NOW = new Date('2027-01-14T08:00');

function getQueryAfterStart(query: string): string {
  return formatDevOptions(omitAppliedOptions(parseDevOptions(query, SYSTEM_NOW)));
}

describe('development options', () => {
  it('converts now to an offset from the system clock', () => {
    expect(getQueryAfterStart('?now=2027-01-14T08:01')).toBe('clockOffsetMs=60000');
  });

  it.each(['sample=weeks12', 'store=free', 'store=pro', 'store=expired'])(
    'applies %s only once',
    (query) => expect(getQueryAfterStart(query)).toBe(''),
  );

  it.each(['store=refuse', 'offline=1', 'camera=denied', 'apiUrl=none', 'panel=hidden'])(
    'keeps %s for the next start',
    (query) => expect(getQueryAfterStart(query)).toBe(query),
  );

  it.each(['sample', 'now', 'apiUrl'])('names the option %s when its value is invalid', (name) => {
    expect(() => parseDevOptions(`${name}=invalid`, SYSTEM_NOW)).toThrow(name);
  });
});

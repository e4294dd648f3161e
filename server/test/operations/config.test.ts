import { describe, expect, it } from 'vitest';
import { parseConfig, serverConfigSchema } from '../../src/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql://trendplate@db.example.com/trendplate',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Trendplate <codes@example.com>',
  AUTH_SECRET: 'x'.repeat(32),
};

describe('parseConfig', () => {
  it('uses defaults for empty optional variables', () => {
    const environment = { ...REQUIRED_VARIABLES, PORT: '', ESTIMATOR_URL: '' };

    expect(parseConfig(serverConfigSchema, environment)).toEqual({
      ...REQUIRED_VARIABLES,
      PORT: 3000,
      TRUST_PROXY: 0,
    });
  });

  it.each([
    ...Object.keys(REQUIRED_VARIABLES).map((name) => [name, '']),
    ['DATABASE_URL', 'mysql://db.example.com'],
    ['SMTP_URL', 'https://mail.example.com'],
    ['MAIL_FROM', 'Trendplate'],
    ['AUTH_SECRET', 'x'.repeat(31)],
    ['PORT', '65536'],
    ['TRUST_PROXY', 'true'],
    ['ESTIMATOR_URL', 'localhost:11434'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => parseConfig(serverConfigSchema, { ...REQUIRED_VARIABLES, [name]: value })).toThrow(
      `${name}: `,
    );
  });
});

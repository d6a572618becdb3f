import {parseSettings, serverSettingsSchema} from '../../server/src/settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://paperpin@localhost/paperpin',
  SMTP_URL: 'smtps://localhost',
  MAIL_FROM: 'Paperpin <no-reply@example.com>',
};

function parseOverrides(overrides) {
  return parseSettings(serverSettingsSchema, {
    ...REQUIRED_SETTINGS,
    ...overrides,
  });
}

it('applies the defaults', () => {
  expect(parseOverrides({PORT: ''})).toEqual({
    ...REQUIRED_SETTINGS,
    HOST: '127.0.0.1',
    PORT: 3000,
    AUTH_RATE_LIMIT: 30,
    LOG_LEVEL: 'info',
  });
});

it('splits TRUSTED_PROXIES at commas', () => {
  const settings = parseOverrides({TRUSTED_PROXIES: '10.0.0.0/8, ::1'});

  expect(settings.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

it.each([
  ['SMTP_URL', 'https://localhost'],
  ['MAIL_FROM', 'Paperpin'],
  ['PORT', '65536'],
  ['AUTH_RATE_LIMIT', '0'],
  ['TRUSTED_PROXIES', 'true'],
  ['LOG_LEVEL', 'verbose'],
])('names an invalid %s', (name, value) => {
  expect(() => parseOverrides({[name]: value})).toThrow(`${name} is invalid`);
});

it('does not print the value of an invalid setting', () => {
  const overrides = {DATABASE_URL: 'mysql://user:secret@localhost'};

  expect(() => parseOverrides(overrides)).toThrow(
    new Error('DATABASE_URL is invalid (expected a postgres:// URL)'),
  );
});

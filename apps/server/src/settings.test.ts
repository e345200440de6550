import { tmpdir } from 'node:os';
import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const VALID_ENVIRONMENT = { SITE_DIR: tmpdir(), DATABASE_URL: 'postgres://user:secret@db.example/trails' };

test('applies the defaults to unset and empty variables', () => {
  expect(parseSettings({ ...VALID_ENVIRONMENT, PORT: '' })).toMatchObject({
    PORT: 8080,
    HOST: '127.0.0.1',
    EVENTS_PER_MINUTE: 10_000,
  });
});

test('accepts the URL of a Unix socket', () => {
  const DATABASE_URL = 'postgresql:///trails?host=/run/postgresql';
  expect(parseSettings({ ...VALID_ENVIRONMENT, DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

test.each([
  ['none', []],
  ['loopback, 10.0.0.0/8,::1', ['loopback', '10.0.0.0/8', '::1']],
])('parses TRUST_PROXY=%s', (TRUST_PROXY, expectedRanges) => {
  expect(parseSettings({ ...VALID_ENVIRONMENT, TRUST_PROXY }).TRUST_PROXY).toEqual(expectedRanges);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://db.example/trails'],
  ['SITE_DIR', 'no-such-directory'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['EVENTS_PER_MINUTE', '0'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['LOG_LEVEL', 'trace'],
  ['IOS_APP_ID', 'org.example.trails'],
  ['ANDROID_APP_ID', 'org.example.without_fingerprints'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('refuses %s=%s and says what it must be', (name, value) => {
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(
    new RegExp(`^${name} must be`),
  );
});

test('lists every invalid variable at once', () => {
  expect(() => parseSettings({ SITE_DIR: tmpdir(), PORT: '-1' })).toThrow(/^DATABASE_URL .*\nPORT /);
});

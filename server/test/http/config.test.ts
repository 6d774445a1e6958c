import { expect, test } from 'vitest';
import { parseConfig } from '../../src/config.js';

const SETTINGS = {
  DATABASE_URL: 'postgres://user:password@localhost:5432/perkade',
  PORT: '4000',
  PUBLIC_URL: 'https://perkade.example/',
  APP_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'no-reply@perkade.example',
  MEDIA_DIRECTORY: 'media',
};

test.each(Object.keys(SETTINGS))('%s has no default', (name) => {
  expect(() => parseConfig({ ...SETTINGS, [name]: '' })).toThrow(name);
});

test('a public address must use https', () => {
  expect(() => parseConfig({ ...SETTINGS, PUBLIC_URL: 'http://perkade.example' })).toThrow('must use https');
});

test('a loopback address may use http', () => {
  expect(parseConfig({ ...SETTINGS, PUBLIC_URL: 'http://localhost:4000/' }).PUBLIC_URL).toBe(
    'http://localhost:4000',
  );
});

test('fees are read by currency', () => {
  expect(parseConfig({ ...SETTINGS, REDEMPTION_FEES: 'TND:250, EUR:15' }).REDEMPTION_FEES).toEqual({
    TND: 250,
    EUR: 15,
  });
});

test('a fee in an unknown currency is refused', () => {
  expect(() => parseConfig({ ...SETTINGS, REDEMPTION_FEES: 'XYZ:1' })).toThrow('REDEMPTION_FEES');
});

import {expect, test} from 'vitest';

import {readServerConfig} from '../src/config';

const DATABASE_URL = 'postgres://sukat@db.example.org/sukat';

test('PUBLIC_URL defaults to localhost on PORT', () => {
  expect(readServerConfig({DATABASE_URL, PORT: '4100'}).publicUrl).toBe(
    'http://localhost:4100',
  );
});

test('PORT defaults to 3000', () => {
  expect(readServerConfig({DATABASE_URL}).port).toBe(3000);
});

test('PUBLIC_URL keeps its path and loses a trailing slash', () => {
  const config = readServerConfig({
    DATABASE_URL,
    PUBLIC_URL: 'https://example.org/sukat/',
  });

  expect(config.publicUrl).toBe('https://example.org/sukat');
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'sukat'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'example.org'],
  ['PUBLIC_URL', 'https://example.org/?a=1'],
])('refuses %s=%s and names the variable', (name, value) => {
  expect(() => readServerConfig({DATABASE_URL, [name]: value})).toThrow(
    `${name} must be`,
  );
});

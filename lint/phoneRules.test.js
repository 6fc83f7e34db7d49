const {Linter} = require('eslint');

const phoneRules = require('./phoneRules');

function lintCode(code) {
  const jsxConfig = {
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
  };
  return new Linter()
    .verify(code, [jsxConfig, phoneRules])
    .map(message => message.ruleId);
}

test.each([
  'new TextDecoder()',
  'structuredClone(lot)',
  'courses.toSorted()',
  'Array.fromAsync(rows)',
  'RegExp.escape(text)',
  '/[\\p{L}--[a-z]]/v.test(text)',
  'Object.groupBy(points, getZone)',
  'AbortSignal.timeout(1000)',
  'new URL("/dataset", baseUrl)',
  'pointsById.values().map(getName)',
  '<View className="grid gap-2" />',
  '<View className="p-2 last:border-0" />',
  'const classes = "p-2 shadow-md"',
  'const classes = `font-bold ${size}`',
])('refuses %s', code => {
  expect(lintCode(code)).toEqual([expect.stringContaining('no-restricted')]);
});

test.each([
  'Object.values(points).map(getName)',
  '[...pointsById.values()].map(getName)',
  'const bearingBasis = "grid"',
  '<View className="font-sans-bold active:opacity-70" />',
])('accepts %s', code => {
  expect(lintCode(code)).toEqual([]);
});

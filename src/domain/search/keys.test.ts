import fc from 'fast-check';

import {createMonumentKey, createNaturalSortKey, createPlaceKey} from './keys';

describe('createMonumentKey', () => {
  test.each([
    'BLLM 1',
    'B.L.L.M. No. 1',
    'B. L. L. M. No.1',
    'B L L M 1',
    'bllm#1',
    'BLLM-1',
    'BLLM Nº 01',
  ])('gives %s the key of BLLM 1', monumentId => {
    expect(createMonumentKey(monumentId)).toBe('bllm1');
  });

  test('keeps the separator between two numbers', () => {
    expect(createMonumentKey('P1 1')).not.toBe(createMonumentKey('P 11'));
    expect(createMonumentKey('P1 1')).toBe(createMonumentKey('P 1-1'));
  });
});

describe('createNaturalSortKey', () => {
  test('orders numbers by value', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), (left, right) => {
        expect(
          createNaturalSortKey(`BBM ${left}`) <
            createNaturalSortKey(`BBM ${right}`),
        ).toBe(left < right);
      }),
      {seed: 1},
    );
  });

  test('puts an ID without a type after the others', () => {
    const keys = ['Z 9', '1'].map(createNaturalSortKey);
    expect([...keys].sort()).toEqual(keys);
  });

  test('puts a suffixed ID between its number and the next', () => {
    const keys = ['MBM 2', 'MBM 2-A', 'MBM 3', 'MBM 10'].map(
      createNaturalSortKey,
    );
    expect([...keys].sort()).toEqual(keys);
  });
});

describe('createPlaceKey', () => {
  test.each([
    ['STO. DOMINGO', 'STO.DOMINGO'],
    ['STO .DOMINGO', 'Santo Domingo'],
    ['SAGÑAY', 'SAGNAY'],
    ['Sagn\u0303ay', 'Sagñay'],
    ["VINZON'S", 'Vinzons'],
    ['GENERAL-LUNA', 'Gen. Luna'],
    ['MIAG-AO', 'Miagao'],
    ['ILAGAN (CAPITAL)', 'City of Ilagan'],
    ['MALOLOS 1905', 'Malolos City'],
  ])('gives %s and %s one key', (name, variant) => {
    expect(createPlaceKey(name)).toBe(createPlaceKey(variant));
  });

  test.each([
    ['Santa Rosa', 'Santo Rosa'],
    ['District 1', 'District 2'],
    ['(North)', '(South)'],
  ])('distinguishes %s from %s', (name, otherName) => {
    expect(createPlaceKey(name)).not.toBe(createPlaceKey(otherName));
  });
});

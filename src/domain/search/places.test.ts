import {createPlaceKey} from './keys';
import {createPlaceLists, createPlaceSearch} from './places';

function createSpelling(
  municipality: string,
  province: string,
  pointCount = 1,
) {
  return {
    provinceKey: createPlaceKey(province),
    municipalityKey: createPlaceKey(municipality),
    province,
    municipality,
    pointCount,
  };
}

describe('createPlaceLists', () => {
  test('lists a town once, with its accents and the count of all spellings', () => {
    const {municipalities} = createPlaceLists([
      createSpelling('Sagnay', 'Camarines Sur', 30),
      createSpelling('Sagñay', 'Camarines Sur', 2),
    ]);
    expect(municipalities).toMatchObject([{name: 'Sagñay', pointCount: 32}]);
  });

  test('prefers a spelling without an annotation', () => {
    const {municipalities} = createPlaceLists([
      createSpelling('Malaybalay (Mailag)', 'Bukidnon', 9),
      createSpelling('Malaybalay', 'Bukidnon'),
    ]);
    expect(municipalities).toMatchObject([{name: 'Malaybalay'}]);
  });

  test('keeps towns of one name in two provinces apart', () => {
    const {municipalities} = createPlaceLists([
      createSpelling('San Juan', 'La Union'),
      createSpelling('San Juan', 'Abra'),
    ]);
    expect(municipalities).toMatchObject([
      {province: 'Abra'},
      {province: 'La Union'},
    ]);
  });

  test('sums the towns of each province', () => {
    const {provinces} = createPlaceLists([
      createSpelling('Capas', 'Tarlac', 4),
      createSpelling('Bangued', 'Abra', 2),
      createSpelling('Bamban', 'Tarlac', 3),
    ]);
    expect(provinces).toMatchObject([
      {name: 'Abra', pointCount: 2},
      {name: 'Tarlac', pointCount: 7},
    ]);
  });
});

describe('createPlaceSearch', () => {
  const searchPlaces = createPlaceSearch(
    createPlaceLists(
      ['Danglas', 'Las Piñas', 'Sta. Rosa'].map(name =>
        createSpelling(name, 'Abra'),
      ),
    ).municipalities,
  );

  test.each([
    ['', ['Danglas', 'Las Piñas', 'Sta. Rosa']],
    ['pinas', ['Las Piñas']],
    ['las pinas city', ['Las Piñas']],
    ['LAS', ['Las Piñas', 'Danglas']],
    ['sant', ['Sta. Rosa']],
    ['sta r', ['Sta. Rosa']],
    ['cebu', []],
  ])('finds the towns for "%s"', (text, expectedNames) => {
    expect(searchPlaces(text).map(({name}) => name)).toEqual(expectedNames);
  });
});

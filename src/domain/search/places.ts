import {createPlaceKey, expandPlaceWord} from './keys';
import {tokenizeText} from './tokens';

/** The points that share one spelling of a province and municipality. */
export interface PlaceSpelling {
  provinceKey: string;
  municipalityKey: string;
  province: string;
  municipality: string;
  pointCount: number;
}

export interface Place {
  /** The result of `createPlaceKey(name)`. */
  key: string;
  name: string;
  /** The name of a municipality's province; null for a province. */
  province: string | null;
  pointCount: number;
}

/** Both lists are in alphabetical order. */
export interface PlaceLists {
  provinces: Place[];
  municipalities: Place[];
}

function groupSpellings(
  spellings: readonly PlaceSpelling[],
  keyField: 'provinceKey' | 'municipalityKey',
): Map<string, PlaceSpelling[]> {
  const groups = new Map<string, PlaceSpelling[]>();
  for (const spelling of spellings) {
    const group = groups.get(spelling[keyField]) ?? [];
    group.push(spelling);
    groups.set(spelling[keyField], group);
  }
  return groups;
}

/** Prefers a name without an annotation, then one that kept its accents. */
function scoreName(name: string): number {
  return (
    (/[(\d]/.test(name) ? 0 : 2) + (name === name.normalize('NFD') ? 0 : 1)
  );
}

function mergeSpellings(
  spellings: readonly PlaceSpelling[],
  nameField: 'province' | 'municipality',
): Pick<Place, 'name' | 'pointCount'> {
  const preferred = spellings.reduce((best, spelling) => {
    const difference =
      scoreName(spelling[nameField]) - scoreName(best[nameField]) ||
      spelling.pointCount - best.pointCount;
    return difference > 0 ? spelling : best;
  });
  return {
    name: preferred[nameField],
    pointCount: spellings.reduce((sum, {pointCount}) => sum + pointCount, 0),
  };
}

function sortPlaces(places: readonly Place[]): Place[] {
  // localeCompare is a native call per comparison in Hermes.
  return places
    .map(place => ({
      place,
      sortKey: `${place.name}\n${place.province}`
        .normalize('NFD')
        .toLowerCase(),
    }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({place}) => place);
}

/** Lists each province and each municipality once, under its best spelling. */
export function createPlaceLists(
  spellings: readonly PlaceSpelling[],
): PlaceLists {
  const provinces: Place[] = [];
  const municipalities: Place[] = [];
  groupSpellings(spellings, 'provinceKey').forEach((group, provinceKey) => {
    const province = mergeSpellings(group, 'province');
    provinces.push({...province, key: provinceKey, province: null});
    groupSpellings(group, 'municipalityKey').forEach((townGroup, key) => {
      const municipality = mergeSpellings(townGroup, 'municipality');
      municipalities.push({...municipality, key, province: province.name});
    });
  });
  return {
    provinces: sortPlaces(provinces),
    municipalities: sortPlaces(municipalities),
  };
}

/**
 * Returns a function that lists the `places` whose name contains its text, blind
 * to accents, case and punctuation. Names that start with the text come first.
 */
export function createPlaceSearch(
  places: readonly Place[],
): (text: string) => Place[] {
  const entries = places.map(place => ({
    place,
    expandedKey: tokenizeText(place.name).map(expandPlaceWord).join(''),
  }));

  return text => {
    const key = createPlaceKey(text);
    const typedKey = tokenizeText(text).join('');
    const prefixMatches: Place[] = [];
    const substringMatches: Place[] = [];
    for (const {place, expandedKey} of entries) {
      if (place.key.startsWith(key) || expandedKey.startsWith(typedKey)) {
        prefixMatches.push(place);
      } else if (expandedKey.includes(typedKey)) {
        substringMatches.push(place);
      }
    }
    return [...prefixMatches, ...substringMatches];
  };
}

import {
  type PointFilter,
  createNaturalSortKey,
  isNumberToken,
  parseSearchQuery,
} from '@/domain/search';

import {
  type SqlCondition,
  buildFilterCondition,
  buildTextCondition,
  createPlaceholders,
  joinConditions,
} from './pointConditions';

/** Returns null if `text` has no word or number. */
function buildIdPrefixCondition(text: string): SqlCondition | null {
  const prefix = createNaturalSortKey(text);
  return prefix === ''
    ? null
    : {
        sql: 'sort_key >= ? AND sort_key < ?',
        parameters: [prefix, `${prefix}~`],
      };
}

/** Returns null if `keys` is empty. */
function buildKeyCondition(
  column: 'municipality_key' | 'survey_key',
  keys: string[],
): SqlCondition | null {
  return keys.length === 0
    ? null
    : {sql: `${column} IN (${createPlaceholders(keys)})`, parameters: keys};
}

/**
 * Lists what makes a match better, best first. Each condition selects a range
 * of an index, because a scan for each would multiply the time of a search.
 */
function listPreferences(filter: PointFilter): (SqlCondition | null)[] {
  const query = parseSearchQuery(filter.text);
  if (!query) {
    return [buildIdPrefixCondition(filter.monumentId)];
  }
  const {tokens, placeKeys, exactMatcher} = query;
  const idTokens = tokens.slice(0, tokens.findIndex(isNumberToken) + 1);
  const exactMatch = buildTextCondition(exactMatcher);
  return [
    buildIdPrefixCondition(filter.monumentId || tokens.join(' ')),
    ...[
      // Old surveys are named after barrios, which share names with towns.
      buildKeyCondition('municipality_key', placeKeys),
      buildKeyCondition('survey_key', tokens.filter(isNumberToken)),
      buildIdPrefixCondition(idTokens.join(' ')),
    ].map(condition => condition && joinConditions([condition, exactMatch])),
  ];
}

/**
 * Partitions the matches of `filter`, best first: IDs that start with the typed
 * text; exact matches whose town, survey or ID the text names; then the rest.
 */
export function buildRankConditions(filter: PointFilter): SqlCondition[] {
  const ranks: SqlCondition[] = [];
  const remainder = [buildFilterCondition(filter)];
  for (const preference of listPreferences(filter)) {
    if (preference) {
      ranks.push(joinConditions([preference, ...remainder]));
      remainder.push({...preference, sql: `NOT (${preference.sql})`});
    }
  }
  return [...ranks, joinConditions(remainder)];
}

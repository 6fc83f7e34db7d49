import {
  type PointFilter,
  type TextMatcher,
  createMonumentKey,
  createPlaceKey,
  parseSearchQuery,
} from '@/domain/search';
import type {SqlValue} from '@/services/SqlDatabase';

/** A boolean expression over the unqualified columns of `points`. */
export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Joins `conditions` with AND. The result is true when there are none. */
export function joinConditions(
  conditions: readonly SqlCondition[],
): SqlCondition {
  return {
    sql: conditions.map(({sql}) => `(${sql})`).join(' AND ') || '1',
    parameters: conditions.flatMap(({parameters}) => parameters),
  };
}

/** Binds each distinct value once, which keeps repeated conditions within the parameter limit. */
export function deduplicateParameters({
  sql,
  parameters,
}: SqlCondition): SqlCondition {
  const distinctValues = [...new Set(parameters)];
  const numbers = parameters.map(value => distinctValues.indexOf(value) + 1);
  return {
    sql: sql.replace(/\?/g, () => `?${numbers.shift()}`),
    parameters: distinctValues,
  };
}

/** Returns `?,?,?` for three values. */
export function createPlaceholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(',');
}

export function buildTextCondition({
  signature,
  terms,
}: TextMatcher): SqlCondition {
  return joinConditions([
    {sql: `signature & ${signature} = ${signature}`, parameters: []},
    ...terms.map(patterns => ({
      sql: patterns.map(() => 'search_text GLOB ?').join(' OR '),
      parameters: patterns,
    })),
  ]);
}

export function buildFilterCondition(filter: PointFilter): SqlCondition {
  const conditions: SqlCondition[] = [];
  if (filter.province !== null) {
    conditions.push({
      sql: 'province_key = ?',
      parameters: [createPlaceKey(filter.province)],
    });
  }
  if (filter.municipality !== null) {
    conditions.push({
      sql: 'municipality_key = ?',
      parameters: [createPlaceKey(filter.municipality)],
    });
  }
  const query = parseSearchQuery(filter.text);
  if (query) {
    conditions.push(buildTextCondition(query.matcher));
  }
  const monumentKey = createMonumentKey(filter.monumentId);
  if (monumentKey !== '') {
    conditions.push({sql: 'instr(monument_key, ?)', parameters: [monumentKey]});
  }
  return joinConditions(conditions);
}

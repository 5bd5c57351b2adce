import type { CatchFilter } from '@/types/catchFilter';
import type { SearchWord } from '@/utils/catchSearch';

import { buildCatchFilterSql } from './catchFilterSql';
import { IS_ATTACHED } from './repositories/mediaRepository';
import { joinConditions, JSON_LIST, type SqlCondition } from './sqlFragments';

export interface LogbookFilter extends CatchFilter {
  species?: string;
  minWeightLb?: number;
  hasMedia?: boolean;
  /** A catch must match every word. */
  searchWords?: SearchWord[];
}

function buildSearchWordSql(word: SearchWord): SqlCondition {
  const listsByColumn = {
    lake_id: word.lakeIds,
    lure_id: word.lureIds,
    species: word.species,
    season: word.seasons,
    structure_tag: word.structureTags,
  };
  return joinConditions(
    [
      {
        sql: `instr(lower(concat_ws(' ', species, color, technique, local_date, notes)), ?)`,
        parameters: [word.text],
      },
      { sql: 'CAST(substr(local_date, 6, 2) AS INTEGER) = ?', parameters: [word.month ?? null] },
      ...Object.entries(listsByColumn)
        .filter(([, values]) => values.length > 0)
        .map(([column, values]) => ({
          sql: `${column} IN ${JSON_LIST}`,
          parameters: [JSON.stringify(values)],
        })),
    ],
    'OR',
  );
}

export function buildLogbookFilterSql(filter: LogbookFilter): SqlCondition {
  const { species, minWeightLb, hasMedia, searchWords = [] } = filter;
  const conditions = [buildCatchFilterSql(filter), ...searchWords.map(buildSearchWordSql)];
  if (species !== undefined) {
    conditions.push({ sql: 'species = ?', parameters: [species] });
  }
  if (minWeightLb !== undefined) {
    conditions.push({ sql: 'weight_lb >= ?', parameters: [minWeightLb] });
  }
  if (hasMedia) {
    const sql = `EXISTS (SELECT 1 FROM media WHERE catch_id = catches.id AND ${IS_ATTACHED})`;
    conditions.push({ sql, parameters: [] });
  }
  return joinConditions(conditions, 'AND');
}

import type { PlaceMatch } from './places';
import {
  createSearchKey,
  createUnqualifiedKey,
  createWordPrefixPattern,
  joinMainWords,
} from './searchKey';
import { splitCountrySuffix } from './splitCountrySuffix';
import type { TownIndex } from './townIndex';
import { getTown } from './townTable';

const MIN_QUERY_LENGTH = 2;
// Exact matches are listed beyond this count, since no longer query may find them.
const MAX_RESULT_COUNT = 12;

// A lower rank is listed first.
const RANKS = { exact: 0, namePrefix: 1, wordPrefix: 2 };

interface RankedRow {
  rowIndex: number;
  rank: number;
}

function rankName(name: string, nameKey: string, queryKey: string): number {
  const key = joinMainWords(nameKey);
  if (!key.startsWith(queryKey)) return RANKS.wordPrefix;
  const isExact =
    key === queryKey || (key.startsWith(`${queryKey} `) && createUnqualifiedKey(name) === queryKey);
  return isExact ? RANKS.exact : RANKS.namePrefix;
}

/** Returns each town that matches queryKey once, with the better rank of its name and aliases. */
function rankTowns({ table, nameKeys, aliases }: TownIndex, queryKey: string): RankedRow[] {
  if (queryKey.length < MIN_QUERY_LENGTH) return [];
  const [firstWord = ''] = queryKey.split(' ');
  const pattern = createWordPrefixPattern(queryKey);
  const ranksByRow = new Map<number, number>();

  nameKeys.forEach((nameKey, rowIndex) => {
    // The first two tests exclude most names in less than half the time of pattern.
    if (nameKey.length >= queryKey.length && nameKey.includes(firstWord) && pattern.test(nameKey)) {
      ranksByRow.set(rowIndex, rankName(table.names[rowIndex] ?? '', nameKey, queryKey));
    }
  });
  for (const { rowIndex, aliasKeys } of aliases) {
    if (aliasKeys.includes(queryKey)) {
      ranksByRow.set(rowIndex, RANKS.exact);
    } else if (!ranksByRow.has(rowIndex) && aliasKeys.some((key) => pattern.test(key))) {
      ranksByRow.set(rowIndex, RANKS.wordPrefix);
    }
  }
  return Array.from(ranksByRow, ([rowIndex, rank]) => ({ rowIndex, rank }));
}

function rankTownsInCountry(index: TownIndex, queryKey: string): RankedRow[] {
  const query = splitCountrySuffix(index.table, queryKey);
  if (!query) return [];
  return rankTowns(index, query.townKey).filter(({ rowIndex }) =>
    query.countries.includes(index.table.countries[rowIndex] ?? ''),
  );
}

/** Suggests the town of "München, Bayern" or "Berlin-Neukölln", but never as an exact match. */
function rankLeadingName(index: TownIndex, query: string): RankedRow[] {
  const unqualifiedKey = createUnqualifiedKey(query);
  const hasQualifier = unqualifiedKey !== createSearchKey(query);
  return rankTowns(index, hasQualifier ? unqualifiedKey : createSearchKey(query.replace(/-.*/, '')))
    .filter(({ rank }) => rank === RANKS.exact)
    .map(({ rowIndex }) => ({ rowIndex, rank: RANKS.namePrefix }));
}

/** Sorts by rank, and then by descending population. query may end with a country. */
export function findTowns(index: TownIndex, query: string): PlaceMatch[] {
  const queryKey = createSearchKey(query);
  let rows = rankTowns(index, queryKey);
  if (rows.length === 0) rows = rankTownsInCountry(index, queryKey);
  if (rows.length === 0) rows = rankLeadingName(index, query);
  return rows
    .sort((left, right) => left.rank - right.rank || left.rowIndex - right.rowIndex)
    .filter(({ rank }, resultIndex) => rank === RANKS.exact || resultIndex < MAX_RESULT_COUNT)
    .map(({ rowIndex, rank }) => ({
      place: getTown(index.table, rowIndex),
      isExact: rank === RANKS.exact,
    }));
}

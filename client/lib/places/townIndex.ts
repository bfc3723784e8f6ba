import { normalizeLines } from './searchKey';
import { ALIAS_SEPARATOR, type TownTable } from './townTable';

interface TownAliases {
  rowIndex: number;
  aliasKeys: string[];
}

export interface TownIndex {
  table: TownTable;
  /** The normalized spelling of each name, by row index of table. */
  nameKeys: string[];
  aliases: TownAliases[];
}

function parseAliases(entry: string): TownAliases {
  const fields = entry.split(ALIAS_SEPARATOR);
  return { rowIndex: Number(fields[0]), aliasKeys: fields.slice(1) };
}

export function createTownIndex(table: TownTable): TownIndex {
  return {
    table,
    nameKeys: normalizeLines(table.names),
    aliases: table.aliases.map(parseAliases),
  };
}

import { groupByKey } from '@/lib/collections';

import { hasTimes, listUnusedColumns } from './columns/columnCandidates';
import { TIME_KEYS } from './columns/columnKeys';
import type { ImportedTable } from './importTable';
import { formatColumnName, formatReportLine, formatSheetName } from './messageParts';

function joinDistinct(texts: string[]): string {
  return [...new Set(texts)].join(', ');
}

function formatDateColumn({ dateFormat: { column, order } }: ImportedTable): string {
  return formatColumnName(column) + (order === 'monthFirst' ? ' (month first)' : '');
}

function formatTimeColumns({ table, validRows }: ImportedTable): string {
  const columns = validRows[0]?.columns ?? {};
  const usedLines = TIME_KEYS.flatMap((key) => {
    const column = columns[key];
    if (column) return formatReportLine(key, formatColumnName(column));
    return key === 'sunrise' ? formatReportLine(key, 'no column, so it is calculated') : [];
  });
  const ignoredLines = listUnusedColumns(table, columns)
    .filter(hasTimes)
    .map((column) => formatReportLine('ignored', `${formatColumnName(column)}, which holds times`));
  return [...usedLines, ...ignoredLines].join('\n');
}

/** Lists the used and the ignored columns, once for all tables that have the same time columns. */
export function formatColumnReport(tables: ImportedTable[]): string[] {
  const tablesWithRows = tables.filter(({ validRows }) => validRows.length > 0);
  return [...groupByKey(tablesWithRows, formatTimeColumns)].flatMap(([timeLines, group]) => {
    const dateColumns = group.map(formatDateColumn);
    const monthSources = group.flatMap(
      ({ dateFormat }) => dateFormat.monthSource?.description ?? [],
    );
    return [
      `Columns of ${joinDistinct(group.map(({ table }) => formatSheetName(table.sheet)))}:`,
      formatReportLine('date', joinDistinct(dateColumns)),
      ...(monthSources.length > 0 ? [formatReportLine('month', joinDistinct(monthSources))] : []),
      timeLines,
    ];
  });
}

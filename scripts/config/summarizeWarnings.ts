import { groupByKey } from '@/lib/collections';

interface Warning {
  subject: string;
  problem: string;
}

/** Returns one line per subject, with its first problem and the number of further ones. */
export function summarizeWarnings(warnings: Warning[]): string[] {
  return [...groupByKey(warnings, ({ subject }) => subject)].map(([subject, group]) => {
    const suffix = group.length > 1 ? ` (and ${group.length - 1} more)` : '';
    return `Warning: ${subject} ${group[0]?.problem}${suffix}.`;
  });
}

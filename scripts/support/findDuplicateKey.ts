import { getNodePath, getNodeValue, type Node, parseTree } from 'jsonc-parser';

import { groupByKey } from '@/lib/collections';

interface DuplicateKey {
  /** Such as "iqamaRules.dhuhr". */
  path: string;
  values: unknown[];
}

/** Returns the value of each property in node, an outer property before those within it. */
function listPropertyValues(node: Node): Node[] {
  const children = node.children ?? [];
  // The children of a property are its key and its value.
  const ownValues = node.type === 'property' ? children.slice(1) : [];
  return [...ownValues, ...children.flatMap(listPropertyValues)];
}

/** Finds a key that occurs more than once in one object; JSON.parse keeps only its last value. */
export function findDuplicateKey(jsonText: string): DuplicateKey | null {
  const root = parseTree(jsonText);
  if (!root) return null;
  const nodesByPath = groupByKey(listPropertyValues(root), (node) => getNodePath(node).join('.'));
  for (const [path, nodes] of nodesByPath) {
    if (nodes.length > 1) return { path, values: nodes.map(getNodeValue) };
  }
  return null;
}

import type { z } from 'zod/v3';

import { InputError } from '@/lib/InputError';

type FieldPath = (string | number)[];

function formatReceivedValue(json: unknown, path: FieldPath): string {
  let value = json;
  for (const key of path) value = (value as Record<string, unknown>)[key];
  return value === undefined ? 'but it is missing' : `received ${JSON.stringify(value)}`;
}

function formatProblem(json: unknown, path: FieldPath, problem: string): string {
  return `${path.join('.') || 'the content'} ${problem}, ${formatReceivedValue(json, path)}`;
}

function formatIssue(json: unknown, issue: z.ZodIssue): string[] {
  switch (issue.code) {
    case 'unrecognized_keys':
      return issue.keys.map((key) =>
        formatProblem(json, [...issue.path, key], 'is not a known field'),
      );
    case 'invalid_type':
      return [formatProblem(json, issue.path, `must be of type ${issue.expected}`)];
    default:
      return [formatProblem(json, issue.path, issue.message)];
  }
}

/** Throws an InputError with one line per problem, naming fileName, the field and its value. */
export function parseConfigFile<Output>(
  fileName: string,
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  json: unknown,
): Output {
  const result = schema.safeParse(json);
  if (result.success) return result.data;

  const problems = result.error.issues.flatMap((issue) => formatIssue(json, issue));
  throw new InputError(problems.map((problem) => `${fileName}: ${problem}`).join('\n'));
}

import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

import { Refusal } from '../refusal';

type Issue = z.core.$ZodIssue;

/** Checks a part of a request, and refuses it with its first problem. */
export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (data: unknown) => {
    const result = schema.safeParse(
      httpPart === 'querystring' ? withoutBlanks(data) : data,
    );
    const issue = result.error?.issues[0];
    return issue
      ? { error: new Refusal(400, 'invalid_request', explain(issue, [])) }
      : { value: result.data };
  };

/** Forms and scripts write `?cursor=` for a value that they do not have. */
function withoutBlanks(query: unknown): object {
  return Object.fromEntries(
    Object.entries(query ?? {}).filter(([, value]) => value !== ''),
  );
}

function explain(issue: Issue, outerPath: PropertyKey[]): string {
  const path = [...outerPath, ...issue.path];

  const inner = issue.code === 'invalid_union' && closestIssue(issue.errors);
  if (inner) {
    return explain(inner, path);
  }

  // The schemas' own messages are sentences. Zod's are not, and name no place.
  if (issue.message.endsWith('.')) {
    return issue.message;
  }
  const place = path.length > 0 ? `"${path.join('.')}"` : 'the request';
  return `Check ${place}. ${issue.message}.`;
}

/** The problem with the first of a union's options that has the value's type. */
function closestIssue(issuesByOption: Issue[][]): Issue | undefined {
  return issuesByOption
    .flat()
    .find(({ code, path }) => code !== 'invalid_type' || path.length > 0);
}

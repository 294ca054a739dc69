const EXCERPT_CONTEXT_LENGTH = 50;
// An enumeration value, an id or a file URL.
const CODE_PATTERN = /^([a-z][A-Za-z]*|[0-9a-f-]{36}|\/organizations\/\S+)$/;

function listFreeTexts(value: unknown): string[] {
  if (typeof value === 'string') return CODE_PATTERN.test(value) ? [] : [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listFreeTexts) : [];
}

/** Each match of `pattern` in the JSON value, with the words around it. */
export function listExcerpts(value: unknown, pattern: RegExp): string[] {
  return listFreeTexts(value).flatMap((text) =>
    [...text.matchAll(pattern)].map(({ 0: match, index }) => {
      const before = text.slice(0, index);
      const after = text.slice(index + match.length);
      const prefix =
        before.length > EXCERPT_CONTEXT_LENGTH ? before.slice(-EXCERPT_CONTEXT_LENGTH).replace(/^\S*/, '…') : before;
      const suffix =
        after.length > EXCERPT_CONTEXT_LENGTH ? after.slice(0, EXCERPT_CONTEXT_LENGTH).replace(/\S*$/, '…') : after;
      return `${prefix}${match}${suffix}`.replace(/\s+/g, ' ');
    }),
  );
}

export function listMatchedTexts(value: unknown, pattern: RegExp): string[] {
  return listFreeTexts(value).flatMap((text) => text.match(pattern) ?? []);
}

export function hasMatch(value: unknown, pattern: RegExp): boolean {
  return listMatchedTexts(value, pattern).length > 0;
}

/** A copy of the JSON value in which `marker` replaces each match of `pattern`. */
export function redactValue(value: unknown, pattern: RegExp, marker: string): unknown {
  return JSON.parse(JSON.stringify(value), (_key, child: unknown) =>
    typeof child === 'string' && hasMatch(child, pattern) ? child.replace(pattern, marker) : child,
  );
}

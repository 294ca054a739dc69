const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Markup that is safe to insert unescaped. */
export interface Markup {
  markup: string;
}

export type Content = Markup | string | number | null | undefined | false | Content[];

function serializeContent(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  if (typeof content === 'object') return content.markup;
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function buildHtml(strings: TemplateStringsArray, ...values: Content[]): Markup {
  return { markup: strings.map((text, index) => text + serializeContent(values[index])).join('') };
}

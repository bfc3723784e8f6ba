/** HTML that is inserted into a template without escaping. */
export interface Markup {
  source: string;
}

type Content = string | Markup | Content[] | false | null;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

function formatContent(content: Content | undefined): string {
  if (!content) return '';
  if (Array.isArray(content)) return content.map(formatContent).join('');
  if (typeof content !== 'string') return content.source;
  return content.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes each string, for an element's text or a double-quoted attribute. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return {
    source: literals.map((literal, index) => literal + formatContent(contents[index])).join(''),
  };
}

// A description mixes HTML with typed text such as "<name@example.org>", "Send <title> and name" or
// "?a=1&copy=2". An HTML parser would read those as markup and lose text.

// These are markup even without an attribute or a closing tag. Words that people type as
// placeholders, such as <title>, <address> and <time>, are left out.
const COMMON_TAGS =
  'a abbr article aside b big blockquote body br button caption center cite code col colgroup dd del div dl dt em figcaption figure font footer h1 h2 h3 h4 h5 h6 head header hr html html-blob i iframe img input ins label li link main mark meta nav o:p ol p pre q s section small span strike strong sub sup table tbody td tfoot th thead tr tt u ul wbr'.split(
    ' ',
  );
// Bounds the backtracking stack of TAG_OR_BRACKET_PATTERN.
const MAX_ATTRIBUTE_COUNT = 100;

const TAG_NAME = String.raw`[a-z][a-z\d:-]*`;
const ATTRIBUTE = String.raw`[^<>=]*=\s*(?:"[^"]*"|'[^']*'|(?![\s"']))`;
const ATTRIBUTES = String.raw`\s(?:${ATTRIBUTE}){0,${MAX_ATTRIBUTE_COUNT}}[^<>=]*`;
const TAG_OR_BRACKET_PATTERN = new RegExp(`</?${TAG_NAME}(?:${ATTRIBUTES}|/)?>|<`, 'gi');
const CLOSING_TAG_PATTERN = new RegExp(String.raw`</${TAG_NAME}\s*>`, 'gi');
const TAG_NAME_PATTERN = new RegExp(TAG_NAME, 'i');
const BARE_TAG_PATTERN = /^\S+\s*>$/;
const ATTRIBUTE_OR_SELF_CLOSING_PATTERN = /\s[a-z][\w:-]*\s*=|^\S+\s*\/>$/i;
const DECLARATION_PATTERN = /<(?:!doctype|\?xml)[^<>]*>/gi;
const LITERAL_AMPERSAND_PATTERN = /&(?!#?\w+;)/g;

/** Removes each comment, script, style and title that is closed. */
function removeHiddenContent(html: string): string {
  const endPatterns = new Map([
    ['<!--', /-->/g],
    ['<script', /<\/script\s*>/gi],
    ['<style', /<\/style\s*>/gi],
    ['<title', /<\/title\s*>/gi],
  ]);
  let visibleHtml = '';
  let visibleIndex = 0;
  for (const match of html.matchAll(/<!--|<(?:script|style|title)(?=[\s>])/gi)) {
    const [startText] = match;
    const endPattern = endPatterns.get(startText.toLowerCase());
    if (!endPattern || match.index < visibleIndex) continue;

    endPattern.lastIndex = match.index;
    if (endPattern.test(html)) {
      visibleHtml += html.slice(visibleIndex, match.index);
      visibleIndex = endPattern.lastIndex;
    } else {
      // Searching again from each later start would take quadratic time.
      endPatterns.delete(startText.toLowerCase());
    }
  }
  return visibleHtml + html.slice(visibleIndex);
}

function getTagName(tag: string): string {
  const [name = ''] = TAG_NAME_PATTERN.exec(tag) ?? [];
  return name.toLowerCase();
}

function isMarkup(candidate: string, closedTagNames: Set<string>): boolean {
  const name = getTagName(candidate);
  return (
    closedTagNames.has(name) ||
    ATTRIBUTE_OR_SELF_CLOSING_PATTERN.test(candidate) ||
    (BARE_TAG_PATTERN.test(candidate) && COMMON_TAGS.includes(name))
  );
}

/** Returns HTML whose only tags are allowedTags, and in which all typed text is escaped. */
export function sanitizeHtml(html: string, allowedTags: string[]): string {
  const visibleHtml = removeHiddenContent(html).replace(DECLARATION_PATTERN, '');
  const closedTagNames = new Set(visibleHtml.match(CLOSING_TAG_PATTERN)?.map(getTagName));
  return visibleHtml
    .replace(LITERAL_AMPERSAND_PATTERN, '&amp;')
    .replace(TAG_OR_BRACKET_PATTERN, (candidate) => {
      if (!isMarkup(candidate, closedTagNames)) return candidate.replaceAll('<', '&lt;');
      return allowedTags.includes(getTagName(candidate)) ? candidate : '';
    });
}

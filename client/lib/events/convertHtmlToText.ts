import { Parser } from 'htmlparser2';

const BLOCK_TAGS =
  'article aside blockquote center dd div dl dt figure footer h1 h2 h3 h4 h5 h6 header hr li main nav ol p pre section table tr ul'.split(
    ' ',
  );
const HIDDEN_TAGS = ['script', 'style', 'title'];
const OTHER_TAGS =
  'a abbr b big body br button caption cite code col colgroup del em figcaption font head html html-blob i iframe img ins label link mark meta o:p q s small span strike strong sub sup tbody td tfoot th thead tt u wbr'.split(
    ' ',
  );

// Text such as <name@example.org> or "?a=1&copy=2" is escaped, so that it is not read as markup.
const TAG_NAMES = [...BLOCK_TAGS, ...HIDDEN_TAGS, ...OTHER_TAGS].join('|');
const LITERAL_BRACKET_PATTERN = new RegExp(
  `<(?!!--|!doctype|/?(?:${TAG_NAMES})(?:[\\s/][^<>]*)?>)`,
  'gi',
);
const LITERAL_AMPERSAND_PATTERN = /&(?!#?\w+;)/g;
const GOOGLE_REDIRECT_PREFIX = 'https://www.google.com/url?';

function formatLinkSuffix(href: string, linkText: string): string {
  const redirectQuery = href.startsWith(GOOGLE_REDIRECT_PREFIX)
    ? href.slice(GOOGLE_REDIRECT_PREFIX.length)
    : '';
  const address = new URLSearchParams(redirectQuery).get('q') ?? href;
  const bareAddress = address.replace(/^(https?:\/\/|mailto:|tel:)|\/$/g, '');
  return linkText.includes(bareAddress) ? '' : ` (${address})`;
}

/** Keeps line breaks, and appends a link's address unless its text already shows it. */
export function convertHtmlToText(html: string): string {
  let text = '';
  let isHidden = false;
  let link = { href: '', startIndex: 0 };

  function endLine(): void {
    if (!text.endsWith('\n')) text += '\n';
  }

  const parser = new Parser({
    onopentag(name, { href = '' }) {
      if (HIDDEN_TAGS.includes(name)) isHidden = true;
      if (BLOCK_TAGS.includes(name)) endLine();
      if (name === 'br') text += '\n';
      if (name === 'li') text += '• ';
      if (name === 'a') link = { href, startIndex: text.length };
    },
    ontext(content) {
      if (!isHidden) text += content;
    },
    onclosetag(name) {
      if (HIDDEN_TAGS.includes(name)) isHidden = false;
      if (BLOCK_TAGS.includes(name)) endLine();
      if (name === 'td' || name === 'th') text += ' ';
      if (name === 'a') text += formatLinkSuffix(link.href, text.slice(link.startIndex));
    },
  });
  parser.end(
    html.replace(LITERAL_AMPERSAND_PATTERN, '&amp;').replace(LITERAL_BRACKET_PATTERN, '&lt;'),
  );

  // Google wraps the text of a list item in a paragraph.
  return text
    .replaceAll('• \n', '• ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

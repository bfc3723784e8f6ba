import { Parser } from 'htmlparser2';

import { MAX_URL_LENGTH } from './eventLinks';
import { sanitizeHtml } from './sanitizeHtml';

const BLOCK_TAGS =
  'address article aside blockquote center dd details div dl dt figcaption figure footer h1 h2 h3 h4 h5 h6 header hr li main nav ol p pre section summary table tr ul'.split(
    ' ',
  );
const CONVERTED_TAGS = [...BLOCK_TAGS, 'a', 'br', 'td', 'th'];
const GOOGLE_REDIRECT_PREFIX = 'https://www.google.com/url?';

function removeRedirect(href: string): string {
  if (!href.startsWith(GOOGLE_REDIRECT_PREFIX)) return href;
  return new URLSearchParams(href.slice(GOOGLE_REDIRECT_PREFIX.length)).get('q') ?? href;
}

/** An https address must appear with its scheme, by which findEventLinks detects it. */
function formatLink(href: string, linkText: string): string {
  const address = removeRedirect(href.trim());
  const requiredText = address.replace(/^(?:http:\/\/|mailto:|tel:)|\/$/g, '');
  if (address.length > MAX_URL_LENGTH || linkText.includes(requiredText)) return linkText;
  return `${linkText} (${address})`;
}

/** Keeps line breaks, and appends a link's address unless its text already shows it. */
export function convertHtmlToText(html: string): string {
  // Reading the end of a concatenated string would copy all of it each time.
  const parts: string[] = [];
  let openLink: { href: string; partIndex: number } | null = null;

  function endLine(): void {
    if (!parts.at(-1)?.endsWith('\n')) parts.push('\n');
  }

  function endLink(): void {
    if (openLink) parts.push(formatLink(openLink.href, parts.splice(openLink.partIndex).join('')));
    openLink = null;
  }

  const parser = new Parser({
    onopentag(name, { href = '' }) {
      if (BLOCK_TAGS.includes(name)) endLine();
      if (name === 'br') parts.push('\n');
      if (name === 'li') parts.push('• ');
      if (name === 'a') {
        endLink();
        openLink = { href, partIndex: parts.length };
      }
    },
    ontext: (text) => parts.push(text),
    onclosetag(name) {
      if (BLOCK_TAGS.includes(name)) endLine();
      if (name === 'td' || name === 'th') parts.push(' ');
      if (name === 'a') endLink();
    },
  });
  parser.end(sanitizeHtml(html, CONVERTED_TAGS));

  // Google wraps the text of a list item in a paragraph.
  return parts
    .join('')
    .replaceAll('• \n', '• ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

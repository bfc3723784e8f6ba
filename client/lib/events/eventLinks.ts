import type { CalendarEvent } from './calendarEvent';

export interface EventLink {
  /** Normalised, so that every browser reads the same host from it. */
  url: string;
  host: string;
  /** Everything after the host. It is empty for a home page. */
  path: string;
}

export interface EventLinks {
  locationLinks: EventLink[];
  /** Those that are not also in the location. */
  descriptionLinks: EventLink[];
  /** The part of the location that a maps app can search for. */
  address: string | undefined;
}

export const MAX_URL_LENGTH = 4000;

// A URL also ends at a quotation mark, an Arabic comma and an invisible formatting character.
const URL_PATTERN = /https?:\/\/[^\s<>"„“”«»،\u200b-\u200f\u202a-\u202e\u2066-\u2069]+/gi;
// Such as "meet.google.com/abc" or "www.example.org".
const URL_WITHOUT_SCHEME_PATTERN = /^(?:www\.|[a-z\d.-]+\.[a-z]{2,}\/)\S+$/;
const SENTENCE_PUNCTUATION = ".,:;!?'’*؛؟";
const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';

/** Removes the punctuation after a URL, and everything from a bracket that the URL did not open. */
function trimUrl(text: string): string {
  let bracketDepth = 0;
  let urlLength = 0;
  for (let index = 0; index < text.length; index += 1) {
    const character = text.charAt(index);
    if (OPENING_BRACKETS.includes(character)) bracketDepth += 1;
    if (CLOSING_BRACKETS.includes(character)) bracketDepth -= 1;
    if (bracketDepth < 0) break;
    if (!SENTENCE_PUNCTUATION.includes(character)) urlLength = index + 1;
  }
  return text.slice(0, urlLength);
}

/** Returns the http and https URLs of a plain text, except one that truncation has cut. */
export function listUrls(text: string): string[] {
  return (text.match(URL_PATTERN) ?? [])
    .map(trimUrl)
    .filter((url) => url.length <= MAX_URL_LENGTH && !url.endsWith('…') && URL.canParse(url));
}

function createLink(urlText: string): EventLink {
  const { href, host, pathname, search, hash } = new URL(urlText);
  const path = pathname + search + hash;
  return { url: href, host, path: path === '/' ? '' : path };
}

function listDistinctLinks(text: string): EventLink[] {
  const links = listUrls(text).map(createLink);
  return [...new Map(links.map((link) => [link.url, link])).values()];
}

/** Text beside a link is a label such as "Zoom", unless it has a house number or postal code. */
function findAddressBesideLinks(location: string): string | undefined {
  const text = location.replace(URL_PATTERN, '').replace(/^[\s,;:/|]+|[\s,;:/|(]+$/g, '');
  return /\d/.test(text) ? text : undefined;
}

export function findEventLinks({
  location,
  description = '',
}: Pick<CalendarEvent, 'location' | 'description'>): EventLinks {
  const locationText =
    location?.replace(URL_WITHOUT_SCHEME_PATTERN, (url) => `https://${url}`) ?? '';
  const locationLinks = listDistinctLinks(locationText);
  return {
    locationLinks,
    descriptionLinks: listDistinctLinks(description).filter(
      ({ url }) => url.startsWith('https:') && !locationLinks.some((link) => link.url === url),
    ),
    address: locationLinks.length === 0 ? location : findAddressBesideLinks(locationText),
  };
}

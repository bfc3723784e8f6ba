import { convertHtmlToText } from './convertHtmlToText';

test.each([
  ['keeps line breaks', 'One<br>Two<p>Three</p>Four\nFive', 'One\nTwo\nThree\nFour\nFive'],
  ['decodes entities', 'Tee &amp; Geb&auml;ck &#8364;', 'Tee & Gebäck €'],
  ['marks list items', '<ul><li><p>One</p></li><li>Two</li></ul>', '• One\n• Two'],
  [
    "appends a link's address",
    '<a href="https://example.org/a">Sign up</a>',
    'Sign up (https://example.org/a)',
  ],
  ['does not repeat an address', '<a href="https://example.org/">example.org</a>', 'example.org'],
  [
    "removes Google's redirect",
    '<a href="https://www.google.com/url?q=https%3A%2F%2Fexample.org&amp;sa=D">Info</a>',
    'Info (https://example.org)',
  ],
  ['omits scripts and styles', '<style>p {}</style>Text<script>alert(1)</script>', 'Text'],
])('convertHtmlToText %s', (_, html, expectedText) => {
  expect(convertHtmlToText(html)).toBe(expectedText);
});

test.each([
  '<a@example.org>',
  'age < 12 and > 6',
  'Bring <your own mat>',
  'https://example.org/?a=1&copy=2',
])('convertHtmlToText leaves "%s" unchanged', (text) => {
  expect(convertHtmlToText(text)).toBe(text);
});

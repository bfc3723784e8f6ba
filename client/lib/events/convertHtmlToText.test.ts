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
  ['does not repeat an address', '<a href="http://example.org/">example.org</a>', 'example.org'],
  [
    'shows the scheme of an https address',
    '<a href="https://example.org">example.org</a>',
    'example.org (https://example.org)',
  ],
  [
    'ends an unclosed link at the next link',
    '<a href="tel:1">A<a href="tel:2">B',
    'A (tel:1)B (tel:2)',
  ],
  [
    'omits an address of over 4,000 characters',
    `<a href="data:${'a'.repeat(4000)}">Flyer</a>`,
    'Flyer',
  ],
  ['separates table cells', '<table><tr><td>A</td><td>B</td></tr></table>', 'A B'],
  ['omits a closed comment and title', 'A<!-- <style> -->B<TITLE>x</TITLE >C</style>', 'ABC'],
  ['omits a closed style after an unclosed title', '<title> A<style>p {}</style>B', '<title> AB'],
  ['converts the markup after an unclosed script', '<script>A<br>&amp;', '<script>A\n&'],
  ['omits a doctype', '<!DOCTYPE html>Text', 'Text'],
  ['removes an unclosed common tag', '<B>Text', 'Text'],
  ['removes any closed tag', '<time>18:00</time>', '18:00'],
  ['removes any tag with an attribute', '<embed src="a.pdf">Text', 'Text'],
  ['reads a self-closing tag', 'A<br />B<br/>C', 'A\nB\nC'],
  ['reads angle brackets in an attribute', '<p title="a > b < c">Text</p>', 'Text'],
  ['reads nested quotes in an attribute', '<p style="font: "Open Sans"">Text</p>', 'Text'],
  ['converts the markup after an unclosed iframe', '<iframe src="a">A<br>B', 'A\nB'],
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
  'Bring <a prayer mat>',
  'Send <title> and name. Fee 5 EUR.',
  'Send <address> and <time>.',
  'Dress <style> is free.',
  'Park <!-- on the left.',
  'See <a href="x>the notice board.',
  '<https://example.org/?a=b>',
  'https://example.org/?a=1&copy=2',
])('convertHtmlToText leaves "%s" unchanged', (text) => {
  expect(convertHtmlToText(text)).toBe(text);
});

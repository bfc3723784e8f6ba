import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/renderApp';
import { renderMoreTab } from '@test/renderMoreTab';

test.each([
  ['Donate', 'https://example.org/donate'],
  ['Become a member', 'https://example.org/join'],
])('%s opens %s', async (name, expectedUrl) => {
  const { linkOpener } = await renderMoreTab();

  await pressControl('button', name);

  expect(linkOpener.openedLinks).toEqual([{ kind: 'webPage', value: expectedUrl }]);
});

test('a link that no app opens can be copied', async () => {
  const { linkOpener } = await renderMoreTab();
  linkOpener.canOpenLinks = false;

  await pressControl('button', 'Donate');
  await pressControl('button', 'Copy');

  expect(screen.getByText('Could not open')).toBeVisible();
  expect(linkOpener.clipboardText).toBe('https://example.org/donate');
});

test.each([
  [undefined, 0],
  ['https://example.org/chat', 1],
])('contactMessagingUrl %s gives %i messaging rows', async (contactMessagingUrl, expectedCount) => {
  await renderMoreTab({ contactMessagingUrl });

  await pressControl('button', 'Contact');

  expect(screen.queryAllByText('Message')).toHaveLength(expectedCount);
});

test('a failed copy of a link says so', async () => {
  const { linkOpener } = await renderMoreTab();
  linkOpener.canOpenLinks = false;
  linkOpener.canCopy = false;

  await pressControl('button', 'Donate');
  await pressControl('button', 'Copy');

  expect(screen.getByText('Could not copy')).toBeVisible();
});

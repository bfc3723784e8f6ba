import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/renderApp';
import { renderMoreTab } from '@test/renderMoreTab';

test('the IBAN is copied without spaces', async () => {
  const { linkOpener } = await renderMoreTab({
    bankAccount: { holder: 'Test e. V.', iban: 'DE89 3704 0044 0532 0130 00' },
  });

  await pressControl('button', /^Bank transfer/);
  await pressControl('button', 'Copy IBAN');

  expect(linkOpener.clipboardText).toBe('DE89370400440532013000');
});

test('an absent bankAccount hides the bank-transfer row', async () => {
  await renderMoreTab();

  expect(screen.queryByText('Bank transfer')).toBeNull();
});

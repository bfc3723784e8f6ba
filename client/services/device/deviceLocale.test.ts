import { I18nManager } from 'react-native';

import { deviceLocale } from './deviceLocale';

test.each([
  ['rtl', true],
  ['ltr', false],
])('setLayoutDirection(%s) sets both allowRTL and forceRTL to %s', (direction, expectedFlag) => {
  const allowSpy = jest.spyOn(I18nManager, 'allowRTL');
  const forceSpy = jest.spyOn(I18nManager, 'forceRTL');

  deviceLocale.setLayoutDirection(direction);

  expect(allowSpy).toHaveBeenCalledWith(expectedFlag);
  expect(forceSpy).toHaveBeenCalledWith(expectedFlag);
});

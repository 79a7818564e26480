import { i18n } from './i18n';

it('selects plural forms without Intl.PluralRules, which Hermes lacks', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('undefined cannot be used as a constructor');
  });
  const keys = [0, 1, 2].map(
    (count) => i18n.t('account.profile.unsent', { count, returnDetails: true }).exactUsedKey,
  );
  expect(keys.map((key) => key.split('_')[1])).toEqual(['other', 'one', 'other']);
});

import { Appearance } from 'react-native';
import { applyAppearance } from './applyAppearance';

it.each([
  ['dark', 'dark'],
  ['system', 'auto'],
])('applies appearance %s as color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  applyAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

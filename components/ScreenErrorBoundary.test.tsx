import { screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/formActions';
import { renderComponent } from '@/tests/support/renderComponent';

import { renderInErrorBoundary } from './ScreenErrorBoundary';
import { Text } from './Text';

const LogbookScreen = jest.fn();

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  LogbookScreen.mockImplementation(() => {
    throw new TypeError('entry is undefined');
  });
  await renderComponent(renderInErrorBoundary({ children: <LogbookScreen /> }));
});

afterEach(() => jest.restoreAllMocks());

it('shows a message in place of a screen that throws', () => {
  expect(screen.getByText('We couldn’t show this screen')).toBeOnTheScreen();
});

it('renders the screen again on Retry', async () => {
  LogbookScreen.mockReturnValue(<Text>Logbook</Text>);
  await pressButton('Retry');
  expect(screen.getByText('Logbook')).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/formActions';
import { renderComponentHook } from '@/tests/support/renderComponent';

import { useSnackbar } from './SnackbarContext';

async function showNetworkError(onRetry) {
  const { result } = await renderComponentHook(useSnackbar);
  await act(() =>
    result.current.showError({
      title: 'We couldn’t save',
      error: { code: 'common.network' },
      onRetry,
    }),
  );
}

it('shows the failed action with its cause', async () => {
  await showNetworkError();
  expect(screen.getByText('We couldn’t save')).toBeOnTheScreen();
  expect(screen.getByText('Check your connection and try again.')).toBeOnTheScreen();
});

it('calls onRetry when Retry is pressed', async () => {
  const onRetry = jest.fn();
  await showNetworkError(onRetry);
  await pressButton('Retry');
  expect(onRetry).toHaveBeenCalledTimes(1);
});

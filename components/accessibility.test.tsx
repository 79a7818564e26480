import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { pressButton } from '@/tests/support/formActions';
import { renderComponent } from '@/tests/support/renderComponent';

import { ActionMenu } from './ActionMenu';
import { FieldMessage } from './form/FieldMessage';
import { ProgressBar } from './ProgressBar';

afterEach(() => jest.restoreAllMocks());

describe('the screen behind a sheet', () => {
  beforeEach(async () => {
    await renderComponent(<ActionMenu label="Options" actions={[]} />);
    await pressButton('Options');
  });

  it('is hidden from screen readers', () => {
    expect(screen.queryByRole('button', { name: 'Options' })).toBeNull();
  });

  it('is readable again when the sheet closes', async () => {
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Options' })).toBeOnTheScreen();
  });
});

it('announces the error of a field on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await renderComponent(<FieldMessage errorMessage="This is required." />);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'This is required.',
    { queue: true },
  );
});

it('reports the progress of 0 out of 0 as 0', async () => {
  await renderComponent(<ProgressBar label="Verified" percent={0 / 0} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 0 });
});

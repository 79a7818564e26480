import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderComponent } from '@/tests/support/renderComponent';
import { LessonMarkdown } from './LessonMarkdown';

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(undefined);
});

function renderMarkdown(markdown) {
  return renderComponent(<LessonMarkdown markdown={markdown} />);
}

describe('LessonMarkdown', () => {
  it.each(['https://example.org/manual', 'mailto:nomsa@example.org', 'tel:0115550100'])(
    'opens the link %s once',
    async (url) => {
      await renderMarkdown(`[Help](${url})`);
      await fireEvent.press(screen.getByText('Help'));
      expect(Linking.openURL.mock.calls).toEqual([[url]]);
    },
  );

  it.each(['http://example.org', 'javascript:void', 'khono://portfolio'])(
    'does not open the link %s',
    async (url) => {
      await renderMarkdown(`[Help](${url})`);
      await fireEvent.press(screen.getByText(/Help/));
      expect(Linking.openURL).not.toHaveBeenCalled();
    },
  );

  it('renders an https image with its description as the label', async () => {
    await renderMarkdown('![A worn disc](https://example.org/disc.png)');
    expect(screen.getByLabelText('A worn disc')).toBeVisible();
  });

  it.each(['http://example.org/disc.png', 'file:///disc.png'])(
    'does not load the image %s',
    async (url) => {
      await renderMarkdown(`![A worn disc](${url})`);
      expect(screen.queryByLabelText('A worn disc')).toBeNull();
    },
  );

  it('displays HTML as text', async () => {
    await renderMarkdown('<b>Hot</b>');
    expect(screen.getByText('<b>Hot</b>')).toBeVisible();
  });

  it('numbers steps that are nested in a bullet list', async () => {
    await renderMarkdown('- Front\n  1. Chock\n  2. Lift');
    expect(screen.getByText('2.')).toBeVisible();
  });
});

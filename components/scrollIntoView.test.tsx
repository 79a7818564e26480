import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import * as z from 'zod/mini';

import { pressButton } from '@/tests/support/formActions';
import { renderComponent } from '@/tests/support/renderComponent';

import { Button } from './Button';
import { DateField } from './form/DateField';
import { SelectField } from './form/SelectField';
import { TextField } from './form/TextField';
import { TimeField } from './form/TimeField';
import { useZodForm } from './form/useZodForm';
import { Screen } from './Screen';
import { calculateScrollOffset } from './scrollIntoView';

describe('calculateScrollOffset', () => {
  it.each([
    ['stays for a visible element', { top: 400, height: 60 }, 300],
    ['scrolls up to an element above', { top: 200, height: 60 }, 152],
    ['scrolls down to an element below', { top: 900, height: 60 }, 508],
    ['stops at the top of the content', { top: 8, height: 60 }, 0],
    ['stays inside an element that is taller than the viewport', { top: 100, height: 2000 }, 300],
  ])('%s', (_, element, expectedOffset) => {
    expect(calculateScrollOffset(element, { top: 300, height: 500 })).toBe(expectedOffset);
  });
});

describe('a field below the viewport', () => {
  const { scrollTo } = ScrollView.prototype;

  function Form({ Field }) {
    const { control, handleSubmit } = useZodForm(z.object({ value: z.string() }), {});
    return (
      <Screen title="Form" footer={<Button label="Save" onPress={handleSubmit(jest.fn())} />}>
        <Field control={control} name="value" label="Value" options={[]} />
      </Screen>
    );
  }

  function resizeViewport(height) {
    const [scrollView] = screen.container.queryAll((element) => element.type === 'RCTScrollView');
    return fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height } } });
  }

  beforeEach(() => {
    scrollTo.mockClear();
    View.prototype.measureLayout.mockImplementation((_, onSuccess) => onSuccess(0, 900, 280, 60));
  });

  it.each([SelectField, DateField, TimeField])(
    'scrolls into view when %p is invalid',
    async (Field) => {
      await renderComponent(<Form Field={Field} />);
      await resizeViewport(500);
      await pressButton('Save');
      await waitFor(() => expect(scrollTo).toHaveBeenLastCalledWith({ y: 508 }));
    },
  );

  it('stays in view while the keyboard opens', async () => {
    await renderComponent(<Form Field={TextField} />);
    await resizeViewport(500);
    await fireEvent(screen.getByLabelText('Value'), 'focus');
    await resizeViewport(200);
    expect(scrollTo).toHaveBeenLastCalledWith({ y: 808 });
  });
});

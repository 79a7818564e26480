import { screen } from '@testing-library/react-native';
import * as z from 'zod/mini';

import {
  chooseOption,
  fillField,
  pickDateTime,
  pressButton,
  selectOption,
} from '@/tests/support/formActions';
import { renderComponent } from '@/tests/support/renderComponent';

import { Button } from '../Button';
import { DateField } from './DateField';
import { NumberField } from './NumberField';
import { SelectField } from './SelectField';
import { TextField } from './TextField';
import { TimeField } from './TimeField';
import { useZodForm } from './useZodForm';

function SingleFieldForm({ Field, schema, defaultValue, onSubmit, ...fieldProps }) {
  const { control, handleSubmit } = useZodForm(z.object({ value: schema }), {
    value: defaultValue,
  });
  return (
    <>
      <Field control={control} name="value" label="Value" {...fieldProps} />
      <Button label="Save" onPress={handleSubmit(({ value }) => onSubmit(value))} />
    </>
  );
}

async function renderField(Field, schema, props = {}) {
  const onSubmit = jest.fn();
  await renderComponent(
    <SingleFieldForm Field={Field} schema={schema} onSubmit={onSubmit} {...props} />,
  );
  return onSubmit;
}

describe('TextField', () => {
  it.each([
    ['  ', 'This is required.', z.string().check(z.trim(), z.minLength(1))],
    ['abcd', 'Use 3 characters or fewer.', z.string().check(z.maxLength(3))],
    ['thandi@', 'Enter an email address like name@example.com.', z.email()],
    [
      'gone',
      'This item is no longer available.',
      z.string().check(z.refine(() => false, 'common.not_found')),
    ],
  ])('refuses %j with "%s"', async (text, expectedMessage, schema) => {
    await renderField(TextField, schema);
    await fillField('Value', text);
    await pressButton('Save');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('reveals a password on request', async () => {
    await renderField(TextField, z.string(), { isPassword: true });
    await pressButton('Show password');
    expect(screen.getByLabelText('Value')).toHaveProp('secureTextEntry', false);
  });
});

describe('NumberField', () => {
  it.each([
    ['2 740', 2740],
    ['0', 0],
    ['', null],
  ])('submits %j as %s', async (text, expected) => {
    const onSubmit = await renderField(NumberField, z.nullable(z.int()), { defaultValue: 5 });
    await fillField('Value', text);
    await pressButton('Save');
    expect(onSubmit).toHaveBeenCalledWith(expected);
  });

  it.each([
    ['1,5', 'Enter a whole number.'],
    ['1.5', 'Enter a whole number.'],
    ['11', 'Enter 10 or less.'],
  ])('refuses %j with "%s" and keeps the text', async (text, expectedMessage) => {
    await renderField(NumberField, z.int().check(z.maximum(10)));
    await fillField('Value', text);
    await pressButton('Save');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Value')).toHaveDisplayValue(text);
  });
});

describe('SelectField', () => {
  const options = [
    ...Array.from({ length: 30 }, (_, index) => ({
      value: `id${index}`,
      label: `Mentor ${index}`,
    })),
    { value: 'renee', label: 'Renée Botha' },
  ];

  it('displays the label of the selected option', async () => {
    await renderField(SelectField, z.string(), { options });
    await selectOption('Value', 'Mentor 2');
    expect(screen.getByRole('button', { name: 'Value' })).toHaveAccessibilityValue({
      text: 'Mentor 2',
    });
  });

  it('searches a long list without case or accents', async () => {
    const onSubmit = await renderField(SelectField, z.string(), { options });
    await pressButton('Value');
    await fillField('Search', 'RENEE');
    await chooseOption('Renée Botha');
    await pressButton('Save');
    expect(onSubmit).toHaveBeenCalledWith('renee');
  });
});

describe('DateField', () => {
  it('displays the picked date in words', async () => {
    await renderField(DateField, z.string());
    await pickDateTime('Value', '2027-01-08');
    expect(screen.getByRole('button', { name: 'Value' })).toHaveAccessibilityValue({
      text: '8 Jan 2027',
    });
  });

  it('submits null after it is cleared', async () => {
    const onSubmit = await renderField(DateField, z.nullable(z.string()), {
      defaultValue: '2027-01-08',
      isClearable: true,
    });
    await pressButton('Clear Value');
    await pressButton('Save');
    expect(onSubmit).toHaveBeenCalledWith(null);
  });
});

describe('TimeField', () => {
  it('submits the picked time', async () => {
    const onSubmit = await renderField(TimeField, z.string());
    await pickDateTime('Value', '07:30');
    await pressButton('Save');
    expect(onSubmit).toHaveBeenCalledWith('07:30');
  });
});

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { pressButton, pressDialogButton } from '@/tests/support/formActions';
import { renderComponent } from '@/tests/support/renderComponent';

import { useDiscardConfirmation } from './useDiscardConfirmation';

const Stack = createNativeStackNavigator();

function FirstScreen() {
  return <Screen title="First" />;
}

function FormScreen({ route, navigation }) {
  const { allowLeaving } = useDiscardConfirmation(route.params.isDirty);
  function saveForm() {
    allowLeaving();
    navigation.goBack();
  }
  return <Screen title="Form" footer={<Button label="Save" onPress={saveForm} />} />;
}

function renderForm(params) {
  return renderComponent(
    <NavigationContainer initialState={{ routes: [{ name: 'First' }, { name: 'Form', params }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="First" component={FirstScreen} />
        <Stack.Screen name="Form" component={FormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

it('leaves an unchanged form without a question', async () => {
  await renderForm({ isDirty: false });
  await pressButton('Back');
  expect(await screen.findByText('First')).toBeOnTheScreen();
});

it.each([
  ['Keep editing', 'Form'],
  ['Discard', 'First'],
])('after %s, shows the screen %s', async (label, expectedTitle) => {
  await renderForm({ isDirty: true });
  await pressButton('Back');
  await pressDialogButton(label);
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('leaves a changed form without a question after allowLeaving', async () => {
  await renderForm({ isDirty: true });
  await pressButton('Save');
  expect(await screen.findByText('First')).toBeOnTheScreen();
});

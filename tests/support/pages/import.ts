import { chooseOption, pressButton } from '../formActions';
import { openTab } from '../renderApp';

export async function openLearnerImport() {
  await openTab('Programmes');
  await pressButton(/Diesel Mechanic/);
  await pressButton(/Diesel Group A/);
  await pressButton('Add apprentices');
  await chooseOption(/Import a class list/);
}

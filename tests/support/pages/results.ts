import { screen } from '@testing-library/react-native';
import { chooseOption, pressButton } from '../formActions';
import { openTab } from '../renderApp';

export async function openLearnerResults(learnerName: string) {
  await openTab('Learners');
  await pressButton(new RegExp(`${learnerName}.*Diesel`));
}

export async function openResultForm(moduleTitle: string) {
  await pressButton(new RegExp(`${moduleTitle}.*credit`));
  await pressButton(/^Record/);
}

/** Starts and ends on a learner's Results screen. */
export async function recordCompetentResult(moduleTitle: string) {
  await openResultForm(moduleTitle);
  await chooseOption('Competent');
  await pressButton('Save result');
  await screen.findByText('Saved');
  await pressButton('Back');
}

export async function issueStatement() {
  await pressButton('Preview statement');
  await pressButton('Issue statement');
  await screen.findByText('Statement issued');
}

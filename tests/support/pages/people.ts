import {
  chooseOption,
  fillField,
  pickDateTime,
  pressButton,
  selectOption,
} from '@/tests/support/formActions';
import { openTab } from '@/tests/support/renderApp';

export async function openPerson({ fullName }) {
  await openTab('People');
  await pressButton(new RegExp(fullName));
}

/** Completes the details step of the invitation form. */
export async function enterPersonDetails({ fullName, email }) {
  await fillField('Full name', fullName);
  await fillField('Email', email);
  await pressButton('Next');
}

/** Starts on the role step of the invitation form, and ends once the invitation is submitted. */
export async function submitStaffInvitation(roleName, person) {
  await chooseOption(roleName);
  await pressButton('Next');
  await enterPersonDetails(person);
  await pressButton('Send invitation');
}

/** Starts on a cohort's screen, and ends once the invitation is submitted. */
export async function submitLearnerInvitation(person, endDate) {
  await selectOption('Add apprentices', 'Invite a new apprentice');
  await enterPersonDetails(person);
  await pickDateTime('Planned end date', endDate);
  await pressButton('Next');
  await pressButton('Send invitation');
}

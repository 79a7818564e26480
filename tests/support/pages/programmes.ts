import { sampleCohort, sampleProgramme } from '@/demo/sampleData/provider';
import { buildProgrammeInput } from '@/tests/support/builders/programmes';
import { fillField, pressButton, selectOption } from '@/tests/support/formActions';
import { openTab } from '@/tests/support/renderApp';

export async function openProgramme({ qualificationCode }) {
  await openTab('Programmes');
  await pressButton(new RegExp(`Qualification ${qualificationCode}`));
}

export async function openSampleCohort() {
  await openProgramme(sampleProgramme);
  await pressButton(new RegExp(sampleCohort.name));
}

export async function submitProgrammeForm(programme = buildProgrammeInput()) {
  await fillField('Title', programme.title);
  await fillField('Qualification code', programme.qualificationCode);
  await selectOption('NQF level', `NQF level ${programme.nqfLevel}`);
  await fillField('Credits', String(programme.creditsRequired));
  await fillField('Workplace hours', String(programme.wilHoursRequired));
  await pressButton('Save');
}

import { sampleCohort } from '@/demo/sampleData/provider';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import type { Scenario } from '@/dev/screenshots/types';
import { updateDocument } from '@/domain/database/writes';
import { createIdentityWrite } from '@/domain/people/prepareInvitation';

const { mentor } = sampleUserByRole;
const { ayanda, kagiso } = sampleLearners;

export const scenarios: Scenario[] = [
  {
    name: 'list',
    role: 'admin',
    path: 'people',
    hasHistory: false,
    writes: [
      updateDocument('users', ayanda.id, { accountStatus: 'invitation_pending' }),
      updateDocument('users', kagiso.id, { active: false }),
      createIdentityWrite(ayanda, '0403125800089'),
    ],
    async run(app) {
      await app.capture('list');
      await app.tap(ayanda.fullName);
      await app.capture('learner');
      await app.tap(app.t('people.editTitle'));
      await app.fill(app.t('people.email'), 'ayanda');
      await app.tap(app.t('common.save'));
      await app.capture('edit-error');
    },
  },
  {
    name: 'mentor',
    role: 'admin',
    path: `people/${mentor.id}`,
    async run(app) {
      await app.capture('mentor');
      await app.tap(app.t('people.actions.resetMfa.title'));
      await app.capture('reset-mfa');
      await app.tap(app.t('common.cancel'));
      await app.tap(app.t('enrolments.reassign.title'));
      await app.capture('reassign');
      await app.tap(app.t('enrolments.reassign.newMentor'));
      await app.capture('picker');
    },
  },
  {
    name: 'invite',
    role: 'admin',
    path: 'people',
    hasHistory: false,
    async run(app) {
      await app.tap(app.t('people.invite'));
      await app.capture('invite-role');
      await app.tap(app.t('common.next'));
      await app.fill(app.t('people.fullName'), 'Tšhego Muḓau');
      await app.fill(app.t('people.email'), 'tshego.mudau@example.org');
      await app.capture('invite-details');
      await app.tap(app.t('common.next'));
      await app.tap(app.t('programmes.cohort'));
      await app.tap(sampleCohort.name);
      await app.pickDateTime(app.t('enrolments.endDate'), '2029-12-14');
      await app.fill(app.t('enrolments.workplace'), 'Eastgate Truck Centre');
      await app.tap(app.t('enrolments.addMentor'));
      await app.tap(mentor.fullName);
      await app.capture('invite-enrolment');
      await app.tap(app.t('common.next'));
      await app.capture('invite-review');
      await app.tap(app.t('people.sendInvitation'));
      await app.capture('invited');
    },
  },
  { name: 'error', role: 'admin', path: 'people', hasHistory: false, network: 'failing' },
];

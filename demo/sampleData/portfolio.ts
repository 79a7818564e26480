import type { Module } from '@/domain/learning/types';
import type { User } from '@/domain/people/types';
import type { Outcome } from '@/domain/results/types';
import { getSampleEnrolmentId } from './enrolments';
import { createSampleUploads, type SampleFileName } from './media';
import { sampleModules } from './modules';
import { createCommandStep, getTimestampBefore, type SampleStep } from './steps';
import { sampleLearners, sampleUserByRole } from './users';

interface Job {
  title: string;
  module: Module;
  task: string;
  description: string;
  pictures: SampleFileName[];
}

const JOBS = {
  micrometer: {
    title: 'Crank journal measurement',
    module: sampleModules.tools,
    task: 'Measure with a micrometer',
    description: 'Checked the zero, then measured each journal in two directions for ovality.',
    pictures: ['micrometer', 'engine'],
  },
  torque: {
    title: 'Cylinder head torque',
    module: sampleModules.tools,
    task: 'Torque a bolt pattern',
    description: 'Tightened the head bolts in three stages, from the centre outwards.',
    pictures: ['wrench', 'engine'],
  },
  disc: {
    title: 'Disc thickness check',
    module: sampleModules.brakeSystems,
    task: 'Measure a brake disc',
    description: 'Measured the disc at eight points. The lowest reading was above the minimum.',
    pictures: ['brakeDisc', 'micrometer'],
  },
  pads: {
    title: 'Front pad replacement',
    module: sampleModules.brakeSystems,
    task: 'Replace brake pads',
    description: 'Removed the caliper, fitted new pads and torqued the bolts to specification.',
    pictures: ['brakePads', 'brakeDisc', 'wrench'],
  },
  pressure: {
    title: 'Cooling system pressure test',
    module: sampleModules.coolingSystems,
    task: 'Pressure test the system',
    description: 'Pumped the cold system to the cap’s rating and found a leak at the top hose.',
    pictures: ['radiator', 'gauge'],
  },
  battery: {
    title: 'Battery load test',
    module: sampleModules.electricalSystems,
    task: 'Load test a battery',
    description: 'Loaded the battery for 15 seconds. It held 10.2 V, so it passed.',
    pictures: ['battery'],
  },
  clutch: {
    title: 'Clutch replacement',
    module: sampleModules.componentReplacement,
    task: 'Replace a clutch',
    description: 'Fitted a new plate, cover and release bearing, and centred the plate.',
    pictures: ['clutch', 'wrench'],
  },
} satisfies Record<string, Job>;

type JobName = keyof typeof JOBS;

interface Submission {
  learner: User;
  jobName: JobName;
  ageDays: number;
  version?: number;
  pictureCount?: number;
  /** Recorded the day after the submission. */
  decision?: [outcome: Outcome, comment: string];
}

const { thandi, ayanda, riaan, lerato, priya, renee } = sampleLearners;

const SUBMISSIONS: Submission[] = [
  { learner: thandi, jobName: 'micrometer', ageDays: 160, decision: ['competent', ''] },
  {
    learner: thandi,
    jobName: 'torque',
    ageDays: 150,
    decision: ['competent', 'Right order and clear photos.'],
  },
  {
    learner: thandi,
    jobName: 'disc',
    ageDays: 29,
    decision: ['competent', 'Accurate readings, neatly recorded.'],
  },
  {
    learner: thandi,
    jobName: 'pads',
    ageDays: 12,
    pictureCount: 2,
    decision: ['not_yet_competent', 'Add a photo that shows the torque wrench setting.'],
  },
  { learner: thandi, jobName: 'pads', ageDays: 4, version: 2 },
  {
    learner: thandi,
    jobName: 'pressure',
    ageDays: 3,
    pictureCount: 1,
    decision: ['not_yet_competent', 'Show the gauge at the start and again after two minutes.'],
  },
  { learner: thandi, jobName: 'battery', ageDays: 1 },
  { learner: ayanda, jobName: 'micrometer', ageDays: 158, decision: ['competent', ''] },
  { learner: ayanda, jobName: 'clutch', ageDays: 3 },
  { learner: riaan, jobName: 'disc', ageDays: 27, decision: ['competent', ''] },
  { learner: riaan, jobName: 'pressure', ageDays: 2 },
  { learner: lerato, jobName: 'torque', ageDays: 149, decision: ['competent', ''] },
  { learner: priya, jobName: 'battery', ageDays: 20, decision: ['competent', ''] },
  { learner: renee, jobName: 'disc', ageDays: 2 },
];

export function getSampleEvidenceId(learner: User, jobName: JobName, version = 1): string {
  return `${learner.id}-${jobName}-v${version}`;
}

function createSubmissionSteps(submission: Submission, now: Date): SampleStep[] {
  const { learner, jobName, ageDays, version, pictureCount, decision } = submission;
  const { module, pictures, ...text }: Job = JOBS[jobName];
  const id = getSampleEvidenceId(learner, jobName, version);
  const submittedAt = getTimestampBefore(now, ageDays, '15:20');
  const { step, media } = createSampleUploads(
    submittedAt,
    learner,
    id,
    pictures.slice(0, pictureCount),
  );
  const steps = [
    step,
    createCommandStep(submittedAt, learner, 'submitEvidence', {
      ...text,
      id,
      itemId: getSampleEvidenceId(learner, jobName),
      enrolmentId: getSampleEnrolmentId(learner),
      moduleId: module.id,
      ownWorkDeclared: true,
      media,
    }),
  ];
  if (!decision) {
    return steps;
  }
  const [outcome, comment] = decision;
  const assessedAt = getTimestampBefore(now, ageDays - 1, '11:10');
  const assessment = { evidenceId: id, outcome, comment };
  return [
    ...steps,
    createCommandStep(assessedAt, sampleUserByRole.assessor, 'assessEvidence', assessment),
  ];
}

export function createPortfolioSteps(now: Date): SampleStep[] {
  return SUBMISSIONS.flatMap((submission) => createSubmissionSteps(submission, now));
}

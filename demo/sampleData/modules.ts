import type { Module, ModuleKind } from '@/domain/learning/types';
import { SAMPLE_PROVIDER_ID, sampleProgramme } from './provider';
import { sampleUserByRole } from './users';

type ModuleOutline = Pick<Module, 'order' | 'moduleCode' | 'title' | 'credits' | 'tasks'>;

function createSampleModule(kind: ModuleKind, outline: ModuleOutline): Module {
  return {
    ...outline,
    id: `module-${outline.moduleCode}`,
    providerId: SAMPLE_PROVIDER_ID,
    programmeId: sampleProgramme.id,
    kind,
    status: 'published',
    authorId: sampleUserByRole.facilitator.id,
    publishedLessons: [],
    archived: false,
  };
}

export const sampleModules = {
  workplaceFundamentals: createSampleModule('knowledge', {
    order: 1,
    moduleCode: 'KM-01',
    title: 'Workplace fundamentals',
    credits: 9,
    tasks: [],
  }),
  foundationalConcepts: createSampleModule('knowledge', {
    order: 2,
    moduleCode: 'KM-02',
    title: 'Foundational concepts',
    credits: 14,
    tasks: [],
  }),
  engineSystems: createSampleModule('knowledge', {
    order: 3,
    moduleCode: 'KM-04',
    title: 'Basic engine systems',
    credits: 8,
    tasks: [],
  }),
  tools: createSampleModule('practical', {
    order: 4,
    moduleCode: 'PM-02',
    title: 'Tools and equipment',
    credits: 20,
    tasks: ['Measure with a micrometer', 'Torque a bolt pattern'],
  }),
  coolingSystems: createSampleModule('practical', {
    order: 5,
    moduleCode: 'PM-09',
    title: 'Cooling systems',
    credits: 8,
    tasks: ['Pressure test the system', 'Replace a thermostat', 'Replace a water pump'],
  }),
  brakeSystems: createSampleModule('practical', {
    order: 6,
    moduleCode: 'PM-10',
    title: 'Brake systems',
    credits: 5,
    tasks: [
      'Measure a brake disc',
      'Replace brake pads',
      'Bleed the brake lines',
      'Adjust an air brake',
    ],
  }),
  electricalSystems: createSampleModule('practical', {
    order: 7,
    moduleCode: 'PM-16',
    title: 'Electrical systems',
    credits: 12,
    tasks: ['Load test a battery', 'Trace a wiring fault'],
  }),
  routineServices: createSampleModule('workplace', {
    order: 8,
    moduleCode: 'WM-01',
    title: 'Routine services',
    credits: 16,
    tasks: ['Complete a major service'],
  }),
  componentReplacement: createSampleModule('workplace', {
    order: 9,
    moduleCode: 'WM-03',
    title: 'Component replacement',
    credits: 20,
    tasks: ['Replace a clutch'],
  }),
  driveTrainRepairs: createSampleModule('workplace', {
    order: 10,
    moduleCode: 'WM-13',
    title: 'Drive train repairs',
    credits: 18,
    tasks: ['Rebuild a gearbox'],
  }),
};

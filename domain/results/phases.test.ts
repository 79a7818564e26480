import { createSampleEnrolment } from '@/demo/sampleData/enrolments';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleProvider } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { createEmptySummary } from '@/domain/progress/summaries';
import { NOW } from '@/tests/support/testServer';
import { getChecklist } from './checklist';
import { listModuleStandings } from './moduleStandings';
import { getStatementPhaseStatus, listModulePhases } from './phases';

const { workplaceFundamentals, foundationalConcepts, tools, routineServices } = sampleModules;
const TODAY = '2027-01-08';

function buildSources({ modules = [], competentModules = [], ...summaryFields }) {
  const results = competentModules.map(({ id, credits, kind }) => [
    id,
    { outcome: 'competent', credits, moduleKind: kind },
  ]);
  const summary = {
    ...createEmptySummary(createSampleEnrolment(sampleUserByRole.learner, NOW)),
    resultsByModuleId: Object.fromEntries(results),
    ...summaryFields,
  };
  return {
    programme: { wilHoursRequired: 10 },
    summary,
    standings: listModuleStandings(modules, summary),
  };
}

describe('listModulePhases', () => {
  it('lists only the kinds that have modules', () => {
    expect(
      listModulePhases(buildSources({ modules: [tools, workplaceFundamentals] })),
    ).toMatchObject([
      { kind: 'knowledge', status: 'not_started' },
      { kind: 'practical', status: 'not_started' },
    ]);
  });

  it('gives the credits earned and required of a kind', () => {
    const sources = buildSources({
      modules: [workplaceFundamentals, foundationalConcepts],
      competentModules: [workplaceFundamentals],
    });
    expect(listModulePhases(sources)).toMatchObject([
      { status: 'in_progress', creditsEarned: 9, creditsRequired: 23 },
    ]);
  });

  it('starts a phase with its first evidence', () => {
    const evidenceByItemId = { item: { moduleId: tools.id, task: 'Measure', status: 'submitted' } };
    expect(listModulePhases(buildSources({ modules: [tools], evidenceByItemId }))).toMatchObject([
      { status: 'in_progress' },
    ]);
  });

  it.each([
    [599, 'in_progress'],
    [600, 'complete'],
  ])(
    'gives competent workplace modules with %i of 600 minutes the status %s',
    (approvedMinutes, status) => {
      const sources = buildSources({
        modules: [routineServices],
        competentModules: [routineServices],
        approvedMinutes,
      });
      expect(listModulePhases(sources)).toMatchObject([{ status }]);
    },
  );

  it('keeps the credits of a module that is no longer published', () => {
    const sources = buildSources({
      modules: [foundationalConcepts],
      competentModules: [workplaceFundamentals],
    });
    expect(listModulePhases(sources)).toMatchObject([{ creditsEarned: 9, creditsRequired: 23 }]);
  });
});

describe('getStatementPhaseStatus', () => {
  it.each([
    [null, 'not_started'],
    [{ creditsEarned: 129, creditsRequired: 130 }, 'in_progress'],
    [{ creditsEarned: 130, creditsRequired: 130 }, 'complete'],
  ])('maps %j to %s', (statement, expectedStatus) => {
    expect(getStatementPhaseStatus(statement)).toBe(expectedStatus);
  });
});

describe('getChecklist', () => {
  it('does not count pending minutes towards the hours', () => {
    const sources = buildSources({ approvedMinutes: 480, pendingMinutes: 480 });
    expect(getChecklist(sources, sampleProvider, TODAY).hours).toEqual({
      isMet: false,
      remainingMinutes: 120,
    });
  });

  it('leaves modules and attendance unmet while there are none', () => {
    expect(getChecklist(buildSources({}), sampleProvider, TODAY)).toMatchObject({
      modules: { isMet: false },
      attendance: { isMet: false, percent: null },
    });
  });

  it('names a required document that expired yesterday', () => {
    const provider = {
      ...sampleProvider,
      requiredDocumentTypes: [{ id: 'medical', name: 'Medical certificate' }],
    };
    const documentsByTypeId = {
      medical: { latestStatus: 'verified', verifiedCopy: { expiresOn: '2027-01-07' } },
    };
    expect(getChecklist(buildSources({ documentsByTypeId }), provider, TODAY).documents).toEqual({
      isMet: false,
      unverifiedNames: ['Medical certificate'],
    });
  });
});

import { createSheets } from '@/demo/sampleData/import';
import afrikaansMessages from '@/locales/af/import.json';
import englishMessages from '@/locales/en/import.json';
import zuluMessages from '@/locales/zu/import.json';
import { parseLearnerList } from './parseLearnerList';
import { parseModuleList } from './parseModuleList';

describe.each([
  ['English', englishMessages],
  ['isiZulu', zuluMessages],
  ['Afrikaans', afrikaansMessages],
])('the headings that the app suggests in %s', (_, { columns }) => {
  function getHeadings(...columnNames) {
    return columnNames.map((name) => columns[name].heading);
  }

  it('are all read in a learner list', () => {
    const headings = getHeadings('name', 'email', 'identityNumber', 'startDate');
    const sheets = createSheets(headings, ['Zanele Dube', 'zanele@example.org']);
    expect(parseLearnerList(sheets)).toMatchObject({ errors: [], ignoredHeadings: [] });
  });

  it('are all read in a module list', () => {
    const headings = getHeadings('code', 'title', 'credits', 'kind');
    const sheets = createSheets(headings, ['KM-01', 'Safety', '4']);
    expect(parseModuleList(sheets)).toMatchObject({ errors: [], ignoredHeadings: [] });
  });
});

export interface ListGrouping<Row> {
  getKey: (row: Row) => string;
  /** Consecutive rows with the same title form one section. */
  getSectionTitle?: (row: Row) => string;
  getSectionDetail?: (sectionRows: [Row, ...Row[]]) => string | undefined;
}

export type ListItem<Row> =
  | { type: 'header'; key: string; title: string; detail?: string }
  | { type: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean };

interface Section<Row> {
  title?: string;
  rows: [Row, ...Row[]];
}

/** Flattens rows into section headers and rows, the form that a virtualised list takes. */
export function buildListItems<Row>(
  rows: readonly Row[],
  { getKey, getSectionTitle, getSectionDetail }: ListGrouping<Row>,
): ListItem<Row>[] {
  const sections: Section<Row>[] = [];
  for (const row of rows) {
    const title = getSectionTitle?.(row);
    const lastSection = sections.at(-1);
    if (lastSection && lastSection.title === title) lastSection.rows.push(row);
    else sections.push({ title, rows: [row] });
  }

  return sections.flatMap(({ title, rows: sectionRows }): ListItem<Row>[] => {
    const rowItems = sectionRows.map((row, index): ListItem<Row> => ({
      type: 'row',
      key: getKey(row),
      row,
      isFirst: index === 0,
      isLast: index === sectionRows.length - 1,
    }));
    if (title === undefined) return rowItems;
    const key = `header:${getKey(sectionRows[0])}`;
    return [{ type: 'header', key, title, detail: getSectionDetail?.(sectionRows) }, ...rowItems];
  });
}

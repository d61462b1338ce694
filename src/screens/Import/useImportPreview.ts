import {useEffect, useMemo, useState} from 'react';
import {findList, getTier} from '../../domain/eventDetails';
import {hasNameField} from '../../domain/import/columnTitles';
import type {ColumnField} from '../../domain/import/columnTitles';
import {
  detectLayout,
  findAmbiguousCountColumn,
} from '../../domain/import/layout';
import type {Table, TableLayout} from '../../domain/import/layout';
import {reviewTable} from '../../domain/import/review';
import type {ReviewedRow, TableReview} from '../../domain/import/review';
import {selectRows} from '../../domain/import/selection';
import type {ImportChoices} from '../../domain/import/selection';
import type {EventView} from '../../types/eventView';
import {runInSlices} from '../../utils/runInSlices';

const EMPTY_REVIEW: TableReview = {
  newRows: [],
  duplicateRows: [],
  invalidRows: [],
};

/** The list and tier of a row that names none. */
export interface Destination {
  listId?: string;
  tierId?: string;
}

export type PreviewState = ReturnType<typeof useImportPreview>;

/** The column mapping, the user's choices, and the guests that result from them. */
export function useImportPreview(
  view: EventView,
  table: Table,
  initialDestination: Destination,
  isFrozen: boolean,
) {
  const {details} = view;
  const [layout, setLayout] = useState(() => detectLayout(table, details));
  const [mappedColumnIndexes, setMappedColumnIndexes] = useState<number[]>([]);
  const [destination, setDestination] = useState(initialDestination);
  const [answers, setAnswers] = useState(new Map<string, string>());
  const [overrides, setOverrides] = useState(new Map<number, boolean>());

  const listId = (
    findList(details, destination.listId ?? '') ?? details.lists[0]
  ).id;
  const tierId = getTier(details, destination.tierId ?? '').id;
  const choices: ImportChoices = useMemo(
    () => ({
      defaults: {list: listId, tier: tierId, rsvp: 'pending'},
      answers,
      overrides,
    }),
    [listId, tierId, answers, overrides],
  );
  const review = useTableReview(view, table, layout, isFrozen) ?? EMPTY_REVIEW;
  const selection = useMemo(
    () => selectRows(review, choices),
    [review, choices],
  );
  const countColumnIndex = useMemo(
    () => findAmbiguousCountColumn(table, layout),
    [table, layout],
  );
  const hasCountQuestion =
    countColumnIndex >= 0 && !mappedColumnIndexes.includes(countColumnIndex);
  const unansweredValues = selection.unknownValues.filter(
    value => !answers.has(value.answerKey),
  );

  return {
    table,
    layout,
    choices,
    review,
    selection,
    unansweredValues,
    isReviewing: review === EMPTY_REVIEW,
    isEmpty: Object.values(review).every(rows => rows.length === 0),
    hasNameColumn: hasNameField(layout.fields),
    countQuestionIndex: hasCountQuestion ? countColumnIndex : undefined,
    openQuestionCount: unansweredValues.length + Number(hasCountQuestion),

    setHeaderIndex(headerIndex: number) {
      setLayout(detectLayout(table, details, headerIndex));
      setMappedColumnIndexes([]);
    },
    mapColumn(columnIndex: number, field: ColumnField) {
      const fields = [...layout.fields];
      fields[columnIndex] = field;
      setLayout({...layout, fields});
      setMappedColumnIndexes([...mappedColumnIndexes, columnIndex]);
    },
    updateDestination(change: Destination) {
      setDestination({...destination, ...change});
    },
    addAnswers(entries: [answerKey: string, value: string][]) {
      setAnswers(new Map([...answers, ...entries]));
    },
    setRowsSelected(rows: readonly ReviewedRow[], isSelected: boolean) {
      const nextOverrides = new Map(overrides);
      rows.forEach(row => nextOverrides.set(row.rowNumber, isSelected));
      setOverrides(nextOverrides);
    },
  };
}

/** `undefined` until the rows have been read with `layout`. */
function useTableReview(
  view: EventView,
  table: Table,
  layout: TableLayout,
  isFrozen: boolean,
) {
  const [snapshot, setSnapshot] = useState(view);
  const [result, setResult] = useState<{
    snapshot: EventView;
    layout: TableLayout;
    review: TableReview;
  }>();

  useEffect(() => {
    const guests = snapshot.guests.getListedGuests();
    return runInSlices(
      reviewTable(table, layout, snapshot.details, guests),
      review => setResult({snapshot, layout, review}),
    );
  }, [table, layout, snapshot]);

  // A running review is never restarted, or a busy event would keep it from finishing.
  const isOutdated =
    view.details !== snapshot.details ||
    view.counts.listedCount !== snapshot.counts.listedCount ||
    (view.download === null && snapshot.download !== null);
  if (isOutdated && !isFrozen && result?.snapshot === snapshot) {
    setSnapshot(view);
  }
  return result?.layout === layout ? result.review : undefined;
}

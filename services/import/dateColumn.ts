import type { LocalDate } from '@/data/dates';

import { isMissingValue, memoizeByCell } from './cells';
import { type DateCell, parseDateCell } from './dateCell';
import { mapInTimeSlices } from '../timeSlices';
import { type ChoiceQuestion, DATE_ORDERS, type DateOrder, type SkipReason } from './types';

export type DateColumn = {
  question?: ChoiceQuestion<'dateOrder'>;
  /** `date` is null for a cell without a date. */
  readDate(cell: string): { date: LocalDate | null } | { skipReason: SkipReason };
};

function getValidOrders({ datesByOrder }: DateCell): DateOrder[] {
  return DATE_ORDERS.filter((order) => datesByOrder[order]);
}

/** Settles the order of day and month for a whole column, or asks for it. */
export async function analyzeDateColumn(
  cells: readonly string[],
  answer: DateOrder | undefined,
  today: LocalDate,
): Promise<DateColumn> {
  const parseCell = memoizeByCell(parseDateCell);
  const distinctCells = [...new Set(cells)];
  const nextYear = Number(today.slice(0, 4)) + 1;

  // A reading years ahead is no reading: "31-12-24" is not in 2031.
  const ordersByCell = await mapInTimeSlices(distinctCells, (cell) => {
    const parsed = parseCell(cell);
    if (!parsed) return [];
    return getValidOrders(parsed).filter(
      (order) => Number(parsed.datesByOrder[order]?.slice(0, 4)) <= nextYear,
    );
  });
  const orderLists = ordersByCell.filter((orders) => orders.length > 0);
  const usedOrders = DATE_ORDERS.filter((order) => orderLists.some((list) => list.includes(order)));
  const sharedOrders = usedOrders.filter((order) =>
    orderLists.every((list) => list.includes(order)),
  );
  // No order is shared when the column mixes orders, as in 31/01/2024 and 01/31/2024.
  const choices = sharedOrders.length > 0 ? sharedOrders : usedOrders;
  const suggestion = choices[0] ?? 'dayFirst';

  const isAmbiguous = (cell: string) =>
    new Set(choices.flatMap((order) => parseCell(cell)?.datesByOrder[order] ?? [])).size > 1;
  const example = choices.length > 1 ? distinctCells.find(isAmbiguous)?.trim() : undefined;

  return {
    question: example ? { kind: 'dateOrder', answer, suggestion, choices, example } : undefined,
    readDate: memoizeByCell((cell) => {
      if (isMissingValue(cell)) return { date: null };
      const parsed = parseCell(cell);
      if (!parsed) return { skipReason: 'unreadableDate' };
      const date =
        parsed.date ??
        parsed.datesByOrder[answer ?? suggestion] ??
        parsed.datesByOrder.dayFirst ??
        parsed.datesByOrder.monthFirst;
      return date ? { date } : { skipReason: 'impossibleDate' };
    }),
  };
}

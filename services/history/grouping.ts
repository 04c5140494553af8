import { cleanLine } from '../../domain/text';
import type { Entry } from './entry';
import { fold } from './fold';

export interface MonthHeading {
  /** `YYYY-MM`. */
  month: string;
  count: number;
}

/** Sorted entries, each month's led by its heading. */
export function underMonths(entries: Entry[]): (MonthHeading | Entry)[] {
  const rows: (MonthHeading | Entry)[] = [];
  let heading: MonthHeading | undefined;
  for (const entry of entries) {
    const month = entry.interviewDate.slice(0, 7);
    if (heading?.month !== month) {
      heading = { month, count: 0 };
      rows.push(heading);
    }
    heading.count++;
    rows.push(entry);
  }
  return rows;
}

const companyOf = (entry: Entry) => fold(cleanLine(entry.company));

export function otherRounds(entry: Entry, all: Entry[]): Entry[] {
  const company = companyOf(entry);
  return all.filter(
    other => other.id !== entry.id && companyOf(other) === company,
  );
}

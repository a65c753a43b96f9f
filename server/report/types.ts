import type { FlavorTag } from '@/content/flavors';
import type { LocalDate } from '@/data/dates';

export type ReportOptions = {
  /** The first and last UTC date, both inclusive. */
  from: LocalDate;
  to: LocalDate;
  includeNotes: boolean;
  now: Date;
};

export type Totals = {
  eventCount: number;
  activeInstallCount: number;
  newInstallCount: number;
  tastingCount: number;
  searchCount: number;
  emptySearchCount: number;
};

export type DailyActivity = { date: LocalDate; activeCount: number; newCount: number };

export type ReturnRate = { dayOffset: number; eligibleCount: number; returnedCount: number };

export type Funnel = { searchedCount: number; viewedCount: number; loggedCount: number };

export type FilterCombination = {
  flavorTags: FlavorTag[];
  origins: string[];
  count: number;
  /** How many of `count` also had a query or another filter. */
  narrowedCount: number;
};

/** The number of events or installs for one value of a property. */
export type ValueCount = { value: string; count: number };

export type StorageFault = { kind: string; count: number; installCount: number };

export type SharedNote = { date: LocalDate; styleId: string | null; note: string };

export type ReportData = {
  totals: Totals;
  /** Omits dates without events. */
  dailyActivity: DailyActivity[];
  returnRates: ReturnRate[];
  funnel: Funnel;
  topCombinations: FilterCombination[];
  emptyCombinations: FilterCombination[];
  viewedStyles: ValueCount[];
  bookmarkedStyles: ValueCount[];
  loggedStyles: ValueCount[];
  stampCounts: ValueCount[];
  earnedFamilies: ValueCount[];
  guideOutcomes: ValueCount[];
  storageFaults: StorageFault[];
  /** Null unless `includeNotes` is set. */
  notes: SharedNote[] | null;
};

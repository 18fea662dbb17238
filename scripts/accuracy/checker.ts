/** A CSV record, by column name. */
export type Row = Record<string, string | undefined>;

/** One comparison with the reference. The report keeps the worst of each label. */
export interface Measure {
  label: string;
  error: number;
  tolerance: number;
  /** Printed after both, such as ' s'. Arcseconds when left out. */
  unit?: string;
}

/** Checks one kind of reference file, which it knows by its columns. */
export interface Checker {
  columns: readonly string[];
  /** Throws when the row cannot be checked. */
  measure(row: Row): Measure[] | Promise<Measure[]>;
}

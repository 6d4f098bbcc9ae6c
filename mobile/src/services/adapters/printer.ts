export interface PrintJob {
  html: string;
  widthPt: number;
  heightPt: number;
}

export interface Printer {
  /** Returns the URI of a temporary PDF. */
  printToPdf: (job: PrintJob) => Promise<string>;
}

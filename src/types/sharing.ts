import type { Blueprint } from './timer';

export interface OutgoingFile {
  fileName: string;
  contents: string;
  subject: string;
  summary: string;
}

export interface ImportedTimer {
  blueprint: Blueprint;
  /** What was changed or left out to make it a valid timer. */
  warnings: string[];
}

export type ImportResult = ImportedTimer | { refusal: string };

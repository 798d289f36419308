/** The refusal of a whole file. */
import type { ImportProblem } from '@/types/gpx';

const MAX_FILE_BYTES = 25 * 1024 * 1024;

export class ImportError extends Error {
  constructor(readonly problem: ImportProblem) {
    super(problem.kind);
  }
}

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new ImportError({ kind: 'tooLarge' });
}

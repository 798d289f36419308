/** How a stored value is read, changed and repaired. */

export interface Decoded<Value> {
  value: Value;
  /** False when something in the stored data had to be left out. */
  whole: boolean;
}

export interface Codec<Value, Change> {
  empty: Value;
  decode: (data: unknown) => Decoded<Value>;
  isChange: (data: unknown) => data is Change;
  /** Replaying a run of changes over its own result must alter nothing. */
  apply: (value: Value, change: Change) => Value;
  /** Fills what a damaged value lost from its spare copy. */
  mend: (rescued: Value, spare: Value) => Value;
}

export type StorageFault = 'slow' | 'unreadable' | 'newer' | 'unwritten';

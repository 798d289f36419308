/** How a stored value is read, changed and repaired. */
import type { GenericSchema } from 'valibot';

export interface Decoded<Value> {
  value: Value;
  /** The parts that could not be read, as text. Empty when the value is whole. */
  fragments: string[];
}

export interface ValueCodec<Value> {
  empty: Value;
  decode: (data: unknown) => Decoded<Value>;
  /** Fills what a damaged value lost from its spare copy. */
  mergeSpare: (rescued: Value, spare: Value) => Value;
  /** The ids of the value's records. When one goes, so do the damaged fragments that name it. */
  recordIds: (value: Value) => string[];
}

export interface Codec<Value, Change> extends ValueCodec<Value> {
  changeSchema: GenericSchema<unknown, Change>;
  /** Replaying a run of changes over its own result must alter nothing. */
  apply: (value: Value, change: Change) => Value;
}

export type StorageFault = 'slow' | 'unreadable' | 'newer' | 'unwritten';

/** The part of a codec that is the same for any single record whose fields all have defaults. */
import * as v from 'valibot';

import type { ValueCodec } from '@/types/storage';

export function recordCodec<Value>(schema: v.GenericSchema<unknown, Value>): ValueCodec<Value> {
  const empty = v.parse(schema, {});
  return {
    empty,
    decode: (data) => {
      const { success, output } = v.safeParse(schema, data);
      return success ? { value: output, fragments: [] } : { value: empty, fragments: [JSON.stringify(data)] };
    },
    mergeSpare: (_rescued, spare) => spare,
    recordIds: () => [],
  };
}

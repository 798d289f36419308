/** The `{"version": 1, "data": …}` wrapper around every stored value. */
import * as v from 'valibot';

const FORMAT_VERSION = 1;
const Envelope = v.object({ version: v.number(), data: v.nonOptional(v.unknown()) });

const LIST_WRAPPER = /^\{"version":\d+,"data":\[|\]\}$/g;
/** Cannot stand inside a string, where a quote is escaped or is followed by punctuation. */
const BETWEEN_RECORDS = /(?<=\}),(?=\{"\w)/;

export interface Deserialized {
  isNewer: boolean;
  /** Of damaged text, the records that still parse. Undefined when nothing does. */
  data: unknown;
  /** The text that would not parse. */
  fragments: string[];
}

export function serialize(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A list that is cut short or garbled in one place still holds its other records. */
function salvage(text: string): Deserialized {
  const pieces = text.replace(LIST_WRAPPER, '').split(BETWEEN_RECORDS);
  const parsed = pieces.map(parseJson);
  const records = parsed.filter((record) => record !== undefined);
  const fragments = pieces.filter((_, index) => parsed[index] === undefined);
  return {
    isNewer: false,
    data: records.length > 0 ? records : undefined,
    // A cut between two records leaves no text, but is damage all the same.
    fragments: fragments.length > 0 ? fragments : [''],
  };
}

export function deserialize(text: string): Deserialized {
  const { success, output } = v.safeParse(Envelope, parseJson(text));
  const version = success ? output.version : Number(/^\s*\{\s*"version"\s*:\s*(\d+)/.exec(text)?.[1]);
  if (version > FORMAT_VERSION) return { isNewer: true, data: undefined, fragments: [] };
  return success ? { isNewer: false, data: output.data, fragments: [] } : salvage(text);
}

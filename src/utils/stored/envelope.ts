/** The `{"version": 1, "data": …}` wrapper around every stored value. */
import * as v from 'valibot';

const FORMAT_VERSION = 1;

const Envelope = v.object({ version: v.number(), data: v.optional(v.unknown()) });

export interface Deserialized {
  /** `damaged` data is what could be rescued, if anything. */
  state: 'whole' | 'damaged' | 'newer';
  data: unknown;
}

export function serialize(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

function parse(text: string): v.InferOutput<typeof Envelope> | null {
  try {
    return v.parse(Envelope, JSON.parse(text));
  } catch {
    return null;
  }
}

export function deserialize(text: string): Deserialized {
  const whole = parse(text);
  const version = whole?.version ?? Number(/^\s*\{\s*"version"\s*:\s*(\d+)/.exec(text)?.[1]);
  if (version > FORMAT_VERSION) return { state: 'newer', data: undefined };
  if (whole) return { state: 'whole', data: whole.data };
  // A list that was cut short still holds every record before the cut.
  const rescued = parse(`${text}]}`) ?? parse(`${text.slice(0, text.lastIndexOf('},{"') + 1)}]}`);
  return { state: 'damaged', data: rescued?.data };
}

/** The text of a GPX file, in the encoding that XML prescribes: its byte order mark, its declaration, or UTF-8. */
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { checkFileSize, ImportError } from './importError';

const HEAD_BYTES = 64 * 1024;

/** A declaration that can be read as ASCII is not in UTF-16, whatever it says. */
const DECLARED_ENCODING = /^\s*<\?xml[^>]*?\sencoding\s*=\s*["'](?!utf-?16)([\w.:-]{1,40})["']/i;

/** Throws an `ImportError` for a file that is plainly not GPX, and for text that would come out garbled. */
export function gpxText(bytes: Uint8Array): string {
  checkFileSize(bytes.length);
  const marked = getBOMEncoding(bytes);
  const head = new TextDecoder(marked ?? 'latin1').decode(bytes.subarray(0, HEAD_BYTES));
  if (head.startsWith('PK\x03\x04') || head.startsWith('\x1f')) throw new ImportError({ kind: 'zip' });
  if (head.trim() === '') throw new ImportError({ kind: 'empty' });
  if (!/[<:]gpx\b/.test(head)) throw new ImportError({ kind: /[<:]kml\b/.test(head) ? 'kml' : 'notGpx' });

  const encoding = marked ?? DECLARED_ENCODING.exec(head)?.[1] ?? 'utf-8';
  try {
    // As a stream, a file cut inside a character is left to be refused as cut short.
    return new TextDecoder(encoding, { fatal: true }).decode(bytes, { stream: true });
  } catch (error) {
    const kind = (error as Error).name === 'TypeError' ? 'wrongEncoding' : 'unknownEncoding';
    throw new ImportError({ kind, encoding: encoding.toUpperCase() });
  }
}

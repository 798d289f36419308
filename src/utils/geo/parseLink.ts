/** Reads the position in a map link, from its text alone. Other sites are refused: some put the longitude first. */
import type { PositionReading } from '@/types/coordinates';

import { findPair } from './parsePair';
import { findPlusCode } from './parsePlusCode';
import { normalizeCharacters } from './parseTokens';

/** A link runs to the next space, except within a label's brackets or between the halves of a pair. */
export const LINK =
  /(?:\b(?:[a-z]+:\/\/|geo:(?=[-+.\d?])|google\.navigation:|www\.)|\b(?:[a-z]+\.)+[a-z]{2,5}\/)(?:\([^()]*\)|, (?=[-+]?\d+\.\d)|[^\s<>])*/gi;

const SHORT_LINK =
  /^(?:(?:maps\.app\.)?goo\.gl|g\.co|g\.page|share\.google|maps\.apple|bit\.ly|t\.co|tinyurl\.com)\/|^(?:osm|openstreetmap)\.org\/go\//i;
const NUMBER = String.raw`([-+]?(?:\d+(?:\.\d+)?|\.\d+))`;
/** As programs write it: the comma is never a decimal mark, and a height may follow. */
const PLAIN_PAIR = new RegExp(String.raw`^\s*${NUMBER}\s*,\s*${NUMBER}(?:,${NUMBER})?\s*$`);

/** The texts in a link that may hold each thing, the most trusted first. */
interface LinkParts {
  pins: (string | undefined)[];
  centres?: (string | undefined)[];
  /** A label, where the link has a place of its own for one. */
  name?: string;
}

type Param = (name: string) => string | undefined;

function decode(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

const lastMatch = (text: string, pattern: RegExp): RegExpExecArray | undefined =>
  [...text.matchAll(pattern)].pop();
const both = (lat?: string, lon?: string): string | undefined => lat && lon && `${lat},${lon}`;

function geoParts(link: string, param: Param): LinkParts {
  const path = /^geo:([^;?]*)/i.exec(link)?.[1] ?? '';
  const query = param('q');
  if (/;crs=(?!wgs84)/i.test(link)) return { pins: [] };
  // With a search, the path only says where to look, and 0,0 says nothing.
  if (!query || query.startsWith('(')) return { pins: [path + (query ?? '')] };
  return { pins: [query], centres: /[1-9]/.test(path) ? [path] : [] };
}

function googleParts(link: string, param: Param): LinkParts {
  const destination = param('destination') ?? param('daddr')?.split(/to:/).pop();
  if (destination || param('saddr') || param('origin')) return { pins: [destination] };

  const [, kind, path] = /\/maps\/(place|search|dir)\/([^?#]*)/.exec(link) ?? [];
  const names = path?.split(/(?:^|\/)(?:@|data=|am=)/)[0].split('/') ?? [];
  if (kind === 'dir') {
    const stop = lastMatch(link, /!2m2!1d([-\d.]+)!2d([-\d.]+)(?!.*!1m)/g);
    const stops = names.join('/').replace(/\/$/, '').split('/');
    return { pins: stops.length > 1 ? [stops.pop(), both(stop?.[2], stop?.[1])] : [] };
  }
  // An earlier pin in the same link is the place that was looked at before.
  const pin = lastMatch(decode(link), /!3d([-\d.]+)!4d([-\d.]+)/g);
  return {
    pins: [both(pin?.[1], pin?.[2]), param('query'), param('q'), names[0]],
    centres: [
      /\/@([-\d.]+,[-\d.]+)/.exec(decode(link))?.[1],
      ...['ll', 'center', 'viewpoint', 'sll'].map(param),
    ],
  };
}

function appleParts(_link: string, param: Param): LinkParts {
  const destination = param('daddr') ?? param('destination');
  if (destination) return { pins: [destination], name: param('name') };
  // `ll` is a pin only when something names it.
  const isNamed = param('q') ?? param('address') ?? param('name');
  return {
    pins: [param('coordinate'), isNamed && param('ll'), param('q'), param('query'), param('address')],
    centres: ['ll', 'center', 'sll', 'near'].map(param),
    name: param('name'),
  };
}

function openStreetMapParts(_link: string, param: Param): LinkParts {
  if (param('route') || param('to'))
    return { pins: [decode(param('route') ?? '').split(';')[1], param('to')] };
  const [, lat, lon] = param('map')?.split('/') ?? [];
  return {
    pins: [both(param('mlat'), param('mlon')), param('query')],
    centres: [both(lat, lon), both(param('lat'), param('lon'))],
  };
}

const SITES: [RegExp, (link: string, param: Param) => LinkParts][] = [
  [/^geo:/i, geoParts],
  [/^(?:maps\.google\.[a-z.]+[/?]|google\.[a-z.]+\/maps|google\.navigation:|comgooglemaps:)/i, googleParts],
  [/^(?:(?:beta\.)?maps\.apple\.com[/?]|maps:)/i, appleParts],
  [/^(?:openstreetmap|osm)\.org[/?#]/i, openStreetMapParts],
  [/^plus\.codes\//i, (link) => ({ pins: [link.split(/[/?]/)[1]] })],
];

/** One value of a link: a position, a name, or both, as in `1,2(Name)` and `Name@1,2`. */
function readValue(encoded: string): { reading: PositionReading | null; name?: string } {
  const words = (text: string): string => decode(text.replace(/\+/g, ' ')).trim();
  const [, value, label] = /^([^(]*)\((.*)\)$/s.exec(words(encoded)) ?? ['', words(encoded)];
  const [, before, position] = /^(?:(.*)@|loc:)?(.*)$/s.exec(value) ?? [];
  const plain = PLAIN_PAIR.exec(position);
  const reading = plain
    ? findPair(`${plain[1]}; ${plain[2]}`)
    : (findPair(normalizeCharacters(position)) ?? findPlusCode(decode(encoded)));
  // A short plus code, as in a place's address, leaves the link's other values to be tried.
  const isShortCode = reading && 'problem' in reading && reading.problem === 'shortPlusCode';
  if (isShortCode) return { reading: null };
  return { reading, name: reading ? (label ?? before) : words(encoded) };
}

export function readLink(written: string): PositionReading {
  // The punctuation of a sentence around it is not the link's.
  const tail = written.includes('(') ? /[.,;!?。、\]]+$/ : /[.,;!?。、\])]+$/;
  const link = written.replace(tail, '').replace(/^(?:https?:\/\/)?(?:www\.)?/i, '');
  if (SHORT_LINK.test(link)) return { problem: 'shortLink' };

  const param: Param = (name) => new RegExp(`[?&#;:]${name}=([^&#]+)`, 'i').exec(link)?.[1];
  const parts = SITES.find(([site]) => site.test(link))?.[1](link, param);
  const read = (values: LinkParts['centres'] = []): ReturnType<typeof readValue>[] =>
    values.flatMap((value) => (value ? [readValue(value)] : []));
  const pins = read(parts?.pins);
  const pin = pins.find(({ reading }) => reading)?.reading;
  const reading = pin ?? read(parts?.centres).find((value) => value.reading)?.reading;
  if (!reading || 'problem' in reading) return reading ?? { problem: 'link' };

  const name = [...read([parts?.name]), ...pins].find((value) => value.name)?.name;
  return { ...reading, ...(name && { name }), ...(!pin && { remark: 'centre' }) };
}

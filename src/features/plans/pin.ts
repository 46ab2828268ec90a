export interface Pin {
  lat: number;
  lng: number;
}

export type PinProblem = 'unreadable' | 'link' | 'range';

const LONGEST_PASTE = 2000;
const EARTH_RADIUS_KM = 6371;

const DECIMAL = String.raw`(-?\d{1,3}(?:\.\d+)?)`;

/** Best first: a link often holds both the marked place and the centre of the view. */
const IN_LINKS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?${DECIMAL},[+ ]?${DECIMAL}`,
  `/(?:place|search)/${DECIMAL},[+ ]?${DECIMAL}`,
  `(?:^geo:(?!0,0\\?)|/@)${DECIMAL},${DECIMAL}`,
  `#map=[\\d.]+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = `[+-]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
const PAIRS = [`${ANGLE}(?: ?[NSEW])?`, `[NSEW] ?${ANGLE}`].map(
  (half) => new RegExp(`^(${half})(?: ?[,;/] ?| )(${half})$`),
);

/** "38,7" is one number with a decimal comma as likely as it is two. */
const AMBIGUOUS = /^[+-]?\d+(,\d+){1,2}$/;

function tidy(typed: string): string {
  return typed
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[−–—]/g, '-')
    .replace(/[′’‘]/g, "'")
    .replace(/''|[“”]/g, '"')
    .toUpperCase()
    .replace(/\b(LATITUDE|LONGITUDE|LAT|LONG|LNG|LON)\b[:=]?|[()[\]]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

function degreesOf(half: string): number {
  const numbers = half.match(new RegExp(NUMBER, 'g')) ?? [];
  const [degrees, minutes = 0, seconds = 0] = numbers.map((number) => Number(number.replace(',', '.')));
  if (minutes >= 60 || seconds > 60 || /[NE].*-|-.*[NE]/.test(half)) return NaN;
  return (degrees + minutes / 60 + seconds / 3600) * (/[-SW]/.test(half) ? -1 : 1);
}

/** Six decimals are about ten centimetres. Adding zero turns -0 into 0. */
const rounded = (degrees: number): number => Number(degrees.toFixed(6)) + 0;

function onEarth(lat: number, lng: number): Pin | PinProblem {
  if (Number.isNaN(lat + lng)) return 'unreadable';
  return Math.abs(lat) > 90 || Math.abs(lng) > 180 ? 'range' : { lat: rounded(lat), lng: rounded(lng) };
}

function readLink(link: string): Pin | PinProblem {
  const plain = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const found = IN_LINKS.map((pattern) => pattern.exec(plain)).find(Boolean);
  return found ? onEarth(Number(found[1]), Number(found[2])) : 'link';
}

/** Reads decimal degrees, degrees with minutes and seconds, and map links. No link is ever opened. */
export function readPin(typed: string): Pin | PinProblem {
  if (typed.length > LONGEST_PASTE) return 'unreadable';
  if (/https?:\/\/|^\s*geo:|\w\.[a-z]{2,}\//i.test(typed)) return readLink(typed.trim());

  const text = tidy(typed);
  const found = !AMBIGUOUS.test(text) && PAIRS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!found) return 'unreadable';
  const [, first, second] = found;
  const [lat, lng] = /[EW]/.test(first) ? [second, first] : [first, second];
  return /[EW]/.test(lat) || /[NS]/.test(lng) ? 'unreadable' : onEarth(degreesOf(lat), degreesOf(lng));
}

export function writePin({ lat, lng }: Pin): string {
  return `${rounded(lat)}, ${rounded(lng)}`;
}

export function pinOf({ lat, lng }: { lat?: number | null; lng?: number | null }): Pin | undefined {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
}

export function kmApart(a: Pin, b: Pin): number {
  const [latA, latB, lngGap] = [a.lat, b.lat, b.lng - a.lng].map((degrees) => (degrees * Math.PI) / 180);
  const cosine = Math.sin(latA) * Math.sin(latB) + Math.cos(latA) * Math.cos(latB) * Math.cos(lngGap);
  return EARTH_RADIUS_KM * Math.acos(Math.max(-1, Math.min(1, cosine)));
}

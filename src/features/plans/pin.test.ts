import fc from 'fast-check';

import { kmApart, readPin, writePin } from './pin';

const SEEDED = { seed: 7, numRuns: 300 };
const degrees = (most) => fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((millionths) => millionths / 1e6);
const pins = fc.record({ lat: degrees(90), lng: degrees(180) });

const side = (value, letters) => letters[value < 0 ? 1 : 0];
function sexagesimal(value, letters) {
  const tenThousandths = Math.round(Math.abs(value) * 3600 * 1e4);
  const minutes = Math.floor(tenThousandths / 60e4);
  return `${Math.floor(minutes / 60)}°${minutes % 60}′${(tenThousandths % 60e4) / 1e4}″${side(value, letters)}`;
}

const FORMS = [
  writePin,
  ({ lat, lng }) => ` (${lat} ${lng})\n`.replaceAll('-', '−'),
  ({ lat, lng }) => `${lat}; ${lng}`.replaceAll('.', ','),
  ({ lat, lng }) => `Lat: ${lat}, Long: ${lng}`,
  ({ lat, lng }) => `${Math.abs(lat)}º ${side(lat, 'NS')}, ${Math.abs(lng)}º ${side(lng, 'EW')}`,
  ({ lat, lng }) => `${side(lng, 'ew')} ${Math.abs(lng)} ${side(lat, 'ns')} ${Math.abs(lat)}`,
  ({ lat, lng }) => `${sexagesimal(lat, 'NS')} ${sexagesimal(lng, 'EW')}`,
  ({ lat, lng }) => `geo:${lat},${lng};u=35`,
  ({ lat, lng }) => `https://maps.example/place/Cafe/@1.5,2.5,17z/data=!3d${lat}!4d${lng}`,
  ({ lat, lng }) => `https://maps.example/?ll=${lat}%2C${lng}&q=Cafe`,
  ({ lat, lng }) => `https://maps.example/#map=17/${lat}/${lng}`,
];

test('every way of writing a point reads as that point', () => {
  fc.assert(
    fc.property(pins, (pin) => FORMS.forEach((write) => expect(readPin(write(pin))).toEqual(pin))),
    SEEDED,
  );
});

test('any text gives a point on Earth or a named problem', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789  ,.-°\'"NSEW') });
  fc.assert(
    fc.property(text, (typed) => {
      const read = readPin(typed);
      return typeof read === 'string' || (Math.abs(read.lat) <= 90 && Math.abs(read.lng) <= 180);
    }),
    SEEDED,
  );
});

test.each([
  ['３５．６８，１３９．７６', { lat: 35.68, lng: 139.76 }],
  ['38,7', 'unreadable'],
  ['38.7 N, 9.1 S', 'unreadable'],
  ["38°75'N 9°08'W", 'unreadable'],
  ['Rua Augusta 12', 'unreadable'],
  ['139.76, 35.68', 'range'],
  ['https://maps.example/s/Xy12', 'link'],
  ['geo:0,0?q=Cafe', 'link'],
])('%s reads as %j', (typed, expected) => expect(readPin(typed)).toEqual(expected));

test('distance goes the short way round', () => {
  expect(kmApart({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
});

import {
  Body as Planet,
  e_tilt,
  Ecliptic,
  EclipticGeoMoon,
  GeoVector,
  MakeTime,
  SiderealTime,
  SunPosition,
} from 'astronomy-engine';

import type { Sky } from '../../../contract/readings';
import { MOON_PHASES, SIGNS, type Body, type Sign } from '../../../contract/zodiac';

/** The rising sign is the one body that depends on where you stand. */
export type SkyBody = Exclude<Body, 'rising'>;

const RADIANS = Math.PI / 180;

function planetLongitude(planet: Planet, instant: Date): number {
  return Ecliptic(GeoVector(planet, instant, true)).elon;
}

/** Degrees along the tropical zodiac of that date, as seen from the Earth. */
const LONGITUDE_OF: Record<SkyBody, (instant: Date) => number> = {
  sun: (instant) => SunPosition(instant).elon,
  moon: (instant) => EclipticGeoMoon(instant).lon,
  mercury: (instant) => planetLongitude(Planet.Mercury, instant),
  venus: (instant) => planetLongitude(Planet.Venus, instant),
  mars: (instant) => planetLongitude(Planet.Mars, instant),
};

/** Which of a circle's equal slices an angle falls in. */
function sliceAt<Slice>(slices: readonly Slice[], degrees: number): Slice {
  const turned = ((degrees % 360) + 360) % 360;
  return slices[Math.floor((turned / 360) * slices.length)];
}

export function signAt(body: SkyBody, instant: Date): Sign {
  return sliceAt(SIGNS, LONGITUDE_OF[body](instant));
}

export function skyAt(instant: Date): Sky {
  const moon = LONGITUDE_OF.moon(instant);
  // Each phase is centred on its exact moment, so "full moon" covers the nights on both sides of it.
  const halfPhase = 180 / MOON_PHASES.length;
  return {
    moon_sign: sliceAt(SIGNS, moon),
    phase: sliceAt(MOON_PHASES, moon - LONGITUDE_OF.sun(instant) + halfPhase),
  };
}

export function risingSignAt(instant: Date, { lat, lng }: { lat: number; lng: number }): Sign {
  const time = MakeTime(instant);
  const meridian = (SiderealTime(time) * 15 + lng) * RADIANS;
  const tilt = e_tilt(time).tobl * RADIANS;
  const crossing = Math.atan2(
    Math.cos(meridian),
    -(Math.sin(meridian) * Math.cos(tilt) + Math.tan(lat * RADIANS) * Math.sin(tilt)),
  );
  // The zodiac meets the horizon twice. Inside the polar circles the formula can give the western, setting, point.
  const eastward = Math.sin(crossing) * Math.cos(tilt) * Math.cos(meridian) - Math.cos(crossing) * Math.sin(meridian);
  return sliceAt(SIGNS, crossing / RADIANS + (eastward < 0 ? 180 : 0));
}

import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { ListedPlace } from '../../../../contract/places';
import { distPath } from '../../config/paths';
import { lowerBound, readPlaceIndex, textAt, type PlaceIndex } from './place-index';
import { kmFrom, searchRows, type Point } from './place-search';

export interface Gazetteer {
  /** The ten best matches for typed text, favouring large places and those close to `near`. */
  search(text: string, near?: Point): ListedPlace[];
  byId(id: number): ListedPlace | undefined;
  /** The closest listed place, which may be a neighbourhood. */
  nearest(point: Point): ListedPlace;
  /** The city that someone at this point would say they live in. For several points, the largest of their cities. */
  nearestCity(...points: Point[]): ListedPlace;
}

/** The list has no boundaries, so a city is taken to be a disc that holds its population at this density. */
const PEOPLE_PER_KM2 = 2500;
const MAX_CITY_RADIUS_KM = 35;

let loaded: Gazetteer | undefined;

/** Reads the index that the build prepared, once for each process. */
export function loadGazetteer(): Gazetteer {
  return (loaded ??= createGazetteer(readPlaceIndex(distPath('places'))));
}

function createGazetteer(index: PlaceIndex): Gazetteer {
  const tree = KDBush.from(index.tree.buffer);
  const areaOf = (row: number) => index.areas[index.areaRows[row]];
  const isTown = (row: number): boolean => !index.isNeighbourhood[row];
  const byPopulation = (one: number, other: number): number => index.populations[other] - index.populations[one];
  const closest = ({ lat, lng }: Point, accepts?: (row: number) => boolean): number =>
    around(tree, lng, lat, 1, Infinity, accepts)[0];

  function placeAt(row: number): ListedPlace {
    const { region, country, timezone } = areaOf(row);
    const name = textAt(index.nameBytes, index.nameEnds, row);
    return { id: index.ids[row], name, region, country, lat: index.lats[row], lng: index.lngs[row], timezone };
  }

  function cityRow(point: Point): number {
    const here = closest(point);
    const reachesPoint = (row: number): boolean =>
      kmFrom(index, row, point) <= Math.sqrt(index.populations[row] / (Math.PI * PEOPLE_PER_KM2));
    // A city never reaches over a state border, nor into a town of another county.
    const county = reachesPoint(here) ? index.counties[here] : 0;
    const isThisSide = (row: number): boolean =>
      index.areaRows[row] === index.areaRows[here] && (county === 0 || [0, county].includes(index.counties[row]));
    const [largest] = around(tree, point.lng, point.lat, Infinity, MAX_CITY_RADIUS_KM, isTown)
      .filter((row) => isThisSide(row) && reachesPoint(row))
      .sort(byPopulation);
    return largest ?? closest(point, isTown);
  }

  return {
    search: (text, near) => searchRows(index, text, near).map(placeAt),
    byId(id) {
      const row = lowerBound(index.ids.length, (position) => index.ids[position] < id);
      return index.ids[row] === id ? placeAt(row) : undefined;
    },
    nearest: (point) => placeAt(closest(point)),
    nearestCity: (...points) => placeAt(points.map(cityRow).sort(byPopulation)[0]),
  };
}

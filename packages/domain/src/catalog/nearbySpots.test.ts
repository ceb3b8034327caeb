import { buildSpot } from '../../../../tests/support/builders';
import { findNearbySpots } from './nearbySpots';

const origin = { lat: 35, lng: 135 };
const spotAt1km = buildSpot({ lat: 35.009, lng: 135 });
const spotAt4km = buildSpot({ lat: 35.036, lng: 135 });
const spotAt6km = buildSpot({ lat: 35.054, lng: 135 });

it('lists the spots within 5 km, nearest first', () => {
  const { spots } = findNearbySpots([spotAt6km, spotAt4km, spotAt1km], origin);

  expect(spots.map((row) => row.spot)).toEqual([spotAt1km, spotAt4km]);
});

it('offers the nearest spots when none is within 5 km', () => {
  expect(findNearbySpots([spotAt6km], origin)).toMatchObject({
    spots: [],
    nearestSpots: [{ spot: spotAt6km }],
  });
});

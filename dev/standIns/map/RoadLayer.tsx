import type { ReactElement } from 'react';
import Svg, { Path, Rect, Text } from 'react-native-svg';

import type { Coordinates } from '../../../utils/coordinates';
import { HIGHWAYS, TOWNS } from './permianBasin';
import type { Projection } from './projection';

const LIGHT_COLORS = {
  land: '#EEE9DD',
  countyRoad: '#DDD5C2',
  highway: '#FFFFFF',
  town: '#6B6454',
};
const DARK_COLORS = { land: '#14273D', countyRoad: '#223C58', highway: '#2C4A6B', town: '#8CA3BB' };
const COUNTY_ROAD_SPACING_PX = 150;
const COUNTY_ROAD_OFFSETS = [-4, -3, -2, -1, 0, 1, 2, 3, 4];

/** Returns an invented, slightly uneven grid whose density suits the zoom. */
function getCountyRoads({ center, pixelsPerDegree }: Projection): Coordinates[][] {
  const stepDegrees = 2 ** Math.round(Math.log2(COUNTY_ROAD_SPACING_PX / pixelsPerDegree));
  const rows = COUNTY_ROAD_OFFSETS.map((offset) => Math.round(center.lat / stepDegrees) + offset);
  const columns = COUNTY_ROAD_OFFSETS.map(
    (offset) => Math.round(center.lng / stepDegrees) + offset,
  );
  const getJunction = (row: number, column: number): Coordinates => ({
    lat: (row + 0.2 * Math.sin(row * 2 + column * 0.6)) * stepDegrees,
    lng: (column + 0.2 * Math.sin(column * 2 + row * 0.6)) * stepDegrees,
  });
  return [
    ...rows.map((row) => columns.map((column) => getJunction(row, column))),
    ...columns.map((column) => rows.map((row) => getJunction(row, column))),
  ];
}

function getPathData(roads: Coordinates[][], projection: Projection): string {
  return roads
    .map((road) => road.map(projection.getPoint).map(({ x, y }) => `${x} ${y}`))
    .map((points) => `M${points.join('L')}`)
    .join('');
}

interface RoadLayerProps {
  projection: Projection;
  isDark: boolean;
}

export function RoadLayer({ projection, isDark }: RoadLayerProps): ReactElement {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const countyRoadPath = getPathData(getCountyRoads(projection), projection);
  const highwayPath = getPathData(Object.values(HIGHWAYS), projection);
  const highwayWidth = projection.pixelsPerDegree > 800 ? 8 : 4;

  return (
    <Svg width="100%" height="100%" fill="none" strokeLinecap="round" aria-hidden>
      <Rect width="100%" height="100%" fill={colors.land} />
      <Path d={countyRoadPath} stroke={colors.countyRoad} strokeWidth={highwayWidth / 4} />
      <Path d={highwayPath} stroke={colors.countyRoad} strokeWidth={highwayWidth + 2} />
      <Path d={highwayPath} stroke={colors.highway} strokeWidth={highwayWidth} />
      {Object.entries(TOWNS).map(([name, position]) => (
        <Text
          key={name}
          {...projection.getPoint(position)}
          dy={-8}
          fill={colors.town}
          fontFamily="sans-serif"
          fontSize={11}
          textAnchor="middle"
        >
          {name}
        </Text>
      ))}
    </Svg>
  );
}

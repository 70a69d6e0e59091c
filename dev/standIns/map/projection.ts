import type { Coordinates, MapRegion } from '../../../utils/coordinates';

export interface Projection {
  center: Coordinates;
  pixelsPerDegree: number;
  getPoint(position: Coordinates): { x: number; y: number };
}

/** Returns the equirectangular projection that fits `region` into a view of the given size. */
export function createProjection(region: MapRegion, width: number, height: number): Projection {
  const lngScale = Math.cos((region.lat * Math.PI) / 180);
  const pixelsPerDegree = Math.min(height / region.latSpan, width / (region.lngSpan * lngScale));
  return {
    center: region,
    pixelsPerDegree,
    getPoint: ({ lat, lng }) => ({
      x: width / 2 + (lng - region.lng) * lngScale * pixelsPerDegree,
      y: height / 2 - (lat - region.lat) * pixelsPerDegree,
    }),
  };
}

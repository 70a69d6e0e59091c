import type { MapProvider } from '../../services/device/map';
import { FakeMapView } from './map/FakeMapView';

export function createFakeMap({ isAvailable = true } = {}): MapProvider {
  return { isAvailable, View: FakeMapView };
}

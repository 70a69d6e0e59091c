import { DEFAULT_POSITION } from '../../../dev/standIns/fakeLocation';
import { callApi, type TestUser } from './api';

/** Posts an alert 2.4 miles north-east of where a phone is by default. */
export function postHazard(driver: TestUser, overrides: object = {}) {
  return callApi(driver, 'POST', '/hazards', {
    kind: 'hazard',
    lat: DEFAULT_POSITION.lat + 0.025,
    lng: DEFAULT_POSITION.lng + 0.029,
    ...overrides,
  });
}

export async function listActiveHazards(user: TestUser) {
  return (await callApi(user, 'GET', '/hazards?active=1')).items;
}

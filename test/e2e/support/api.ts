/** Arranges test data through the real API, so that a test drives only the screens it is about. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { API_URL, ROOT_DIRECTORY } from './environment';

const HOUR_MS = 3_600_000;

export interface TestUser {
  id: string;
  name: string;
  email: string;
  password: string;
  accessToken: string;
}

export interface TestCompany {
  code: string;
  admin: TestUser;
  office: TestUser;
  driver: TestUser;
}

/** Sends `body` as JSON, or as multipart if it is `FormData`. Throws unless the status is 2xx. */
export async function fetchApi(user: TestUser | null, method: string, url: string, body?: object) {
  const isMultipart = body instanceof FormData;
  const response = await fetch(API_URL + url, {
    method,
    headers: {
      ...(user && { Authorization: `Bearer ${user.accessToken}` }),
      ...(!isMultipart && { 'Content-Type': 'application/json' }),
      // The server may close an idle connection at the moment that it is reused.
      Connection: 'close',
    },
    body: isMultipart ? body : JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${method} ${url} returned status=${response.status}: ${await response.text()}`,
    );
  }
  return response;
}

export async function callApi(user: TestUser | null, method: string, url: string, body?: object) {
  const response = await fetchApi(user, method, url, body);
  return response.status === 204 ? undefined : response.json();
}

export async function signUp(name: string): Promise<TestUser> {
  const account = {
    name,
    email: `${randomUUID().slice(0, 8)}@example.com`,
    password: randomUUID(),
  };
  const { user, accessToken } = await callApi(null, 'POST', '/auth/signup', account);
  return { ...account, id: user.id, accessToken };
}

export async function logIn({
  email,
  password,
}: {
  email: string;
  password: string;
}): Promise<TestUser> {
  const { user, accessToken } = await callApi(null, 'POST', '/auth/login', { email, password });
  return { id: user.id, name: user.name, email, password, accessToken };
}

export async function addUser(
  company: Pick<TestCompany, 'code' | 'admin'>,
  role: 'admin' | 'office' | 'driver',
  name: string,
) {
  const user = await signUp(name);
  await callApi(user, 'POST', '/companies/join', { code: company.code });
  await callApi(company.admin, 'PATCH', `/users/${user.id}`, { role, status: 'active' });
  return user;
}

export async function createCompany(name = 'Mesquite Oilfield Transport'): Promise<TestCompany> {
  const admin = await signUp('Wade Barrow');
  await callApi(admin, 'POST', '/companies', { name, timeZone: 'America/Chicago' });
  const { code } = await callApi(admin, 'GET', '/company');
  const [office, driver] = await Promise.all([
    addUser({ code, admin }, 'office', 'Olivia Reyes'),
    addUser({ code, admin }, 'driver', 'Diego Salas'),
  ]);
  return { code, admin, office, driver };
}

export function createTruck(office: TestUser, overrides: object = {}) {
  return callApi(office, 'POST', '/assets', {
    type: 'truck',
    unitNumber: 'T-410',
    lengthFt: 24,
    widthFt: 8.5,
    heightFt: 12,
    axles: 3,
    emptyWeightLb: 19_400,
    ...overrides,
  });
}

export function createFloat(office: TestUser, overrides: object = {}) {
  return callApi(office, 'POST', '/assets', {
    type: 'float',
    unitNumber: 'F-22',
    lengthFt: 48,
    widthFt: 8.5,
    heightFt: 5,
    axles: 3,
    emptyWeightLb: 13_800,
    ...overrides,
  });
}

/** Creates a legal load due in two days. */
export function createJob(office: TestUser, overrides: object = {}) {
  return callApi(office, 'POST', '/jobs', {
    customer: 'Pecos Basin Drilling',
    pickup: 'Rig 214, Loving County',
    dropoff: 'Mentone 12H, Loving County',
    scheduledAt: new Date(Date.now() + 48 * HOUR_MS).toISOString(),
    loadDesc: 'Generator house',
    loadLengthFt: 30,
    loadWidthFt: 8,
    loadHeightFt: 8.5,
    loadWeightLb: 42_000,
    rate: '2400.00',
    ...overrides,
  });
}

export function acceptJob(
  driver: TestUser,
  jobId: string,
  acceptance: { truckId: string } & Record<string, unknown>,
) {
  return callApi(driver, 'POST', `/jobs/${jobId}/accept`, {
    measuredLengthFt: 64,
    measuredWidthFt: 8.5,
    measuredHeightFt: 13.5,
    measuredAxles: 6,
    ...acceptance,
  });
}

/** Uploads one photo and signs for it, which leaves the job awaiting approval. */
export async function submitWaybill(driver: TestUser, jobId: string) {
  const [waybillClientId, photoId] = [randomUUID(), randomUUID()];
  const photo = readFileSync(path.join(ROOT_DIRECTORY, 'test/fixtures/waybill.jpg'));
  const form = new FormData();
  form.append('clientId', waybillClientId);
  form.append('jobId', jobId);
  form.append('capturedAt', new Date().toISOString());
  form.append('photoIds', photoId);
  form.append('photos', new File([photo], `${photoId}.jpg`, { type: 'image/jpeg' }));
  await callApi(driver, 'POST', '/waybills', form);

  const createStroke = (startX: number) =>
    Array.from({ length: 40 }, (_, index) => ({
      x: startX + index * 3,
      y: 100 + 40 * Math.sin(index / 2),
    }));
  return callApi(driver, 'POST', '/signatures', {
    clientId: randomUUID(),
    waybillClientId,
    signerName: 'R. Dunlap',
    signedAt: new Date().toISOString(),
    padWidth: 320,
    padHeight: 200,
    strokes: [createStroke(20), createStroke(160)],
  });
}

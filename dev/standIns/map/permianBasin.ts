import type { Coordinates } from '../../../utils/coordinates';

export const TOWNS = {
  Andrews: { lat: 32.319, lng: -102.546 },
  'Big Spring': { lat: 32.25, lng: -101.479 },
  Carlsbad: { lat: 32.421, lng: -104.229 },
  Crane: { lat: 31.397, lng: -102.35 },
  'Fort Stockton': { lat: 30.894, lng: -102.879 },
  Hobbs: { lat: 32.703, lng: -103.136 },
  Jal: { lat: 32.113, lng: -103.194 },
  Kermit: { lat: 31.858, lng: -103.093 },
  Mentone: { lat: 31.705, lng: -103.599 },
  Midland: { lat: 31.997, lng: -102.078 },
  Monahans: { lat: 31.594, lng: -102.893 },
  Odessa: { lat: 31.846, lng: -102.368 },
  Orla: { lat: 31.825, lng: -103.909 },
  Pecos: { lat: 31.423, lng: -103.493 },
  Seminole: { lat: 32.719, lng: -102.645 },
} satisfies Record<string, Coordinates>;

/** Each highway as straight lines between the towns that it connects. */
export const HIGHWAYS: Record<string, Coordinates[]> = {
  'I-20': [TOWNS.Pecos, TOWNS.Monahans, TOWNS.Odessa, TOWNS.Midland, TOWNS['Big Spring']],
  'US 62': [TOWNS.Carlsbad, TOWNS.Hobbs, TOWNS.Seminole],
  'US 285': [TOWNS['Fort Stockton'], TOWNS.Pecos, TOWNS.Orla, TOWNS.Carlsbad],
  'US 385': [TOWNS.Crane, TOWNS.Odessa, TOWNS.Andrews, TOWNS.Seminole],
  'TX 18': [TOWNS['Fort Stockton'], TOWNS.Monahans, TOWNS.Kermit, TOWNS.Jal, TOWNS.Hobbs],
  'TX 302': [{ lat: 31.605, lng: -103.681 }, TOWNS.Mentone, TOWNS.Kermit, TOWNS.Odessa],
  'NM 128': [TOWNS.Carlsbad, TOWNS.Jal, TOWNS.Andrews, TOWNS['Big Spring']],
};

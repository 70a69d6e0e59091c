export interface TimeZoneOption {
  id: string;
  name: string;
  abbreviation: string;
}

/** Hermes and Node name zones differently, so labels come from this table and not from Intl. */
export const TIME_ZONES: readonly TimeZoneOption[] = [
  { id: 'America/New_York', name: 'Eastern Time', abbreviation: 'ET' },
  { id: 'America/Chicago', name: 'Central Time', abbreviation: 'CT' },
  { id: 'America/Denver', name: 'Mountain Time', abbreviation: 'MT' },
  { id: 'America/Phoenix', name: 'Arizona Time', abbreviation: 'MST' },
  { id: 'America/Los_Angeles', name: 'Pacific Time', abbreviation: 'PT' },
  { id: 'America/Anchorage', name: 'Alaska Time', abbreviation: 'AKT' },
];

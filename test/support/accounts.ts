import type { CompanyResponse, SessionResponse, UserResponse } from '../../services/api/generated';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 900;

let issuedSessionCount = 0;

export function buildUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return {
    id: 'user-1',
    companyId: 'company-1',
    companyName: 'Caprock Hauling',
    name: 'Marco Vega',
    email: 'marco@example.com',
    phone: null,
    role: 'driver',
    status: 'active',
    pushToken: null,
    biometricEnabled: false,
    createdAt: '2027-01-04T15:00:00Z',
    ...overrides,
  };
}

export function buildCompany(overrides: Partial<CompanyResponse> = {}): CompanyResponse {
  const disabledBlanket = { isEnabled: false, expiresOn: null, pdfKey: null };
  return {
    id: 'company-1',
    name: 'Caprock Hauling',
    code: 'K7M2QX',
    timeZone: 'America/Chicago',
    blanketTX: false,
    blanketNM: false,
    blanketPermits: [
      {
        ...disabledBlanket,
        state: 'TX',
        maxLengthFt: 110,
        maxWidthFt: 12,
        maxHeightFt: 14,
        maxWeightLb: 120_000,
      },
      {
        ...disabledBlanket,
        state: 'NM',
        maxLengthFt: 120,
        maxWidthFt: 14,
        maxHeightFt: 15,
        maxWeightLb: 140_000,
      },
    ],
    createdAt: '2027-01-04T15:00:00Z',
    ...overrides,
  };
}

/** Each call issues different tokens. The access token is an unsigned JWT. */
export function buildSession(user: UserResponse): SessionResponse {
  issuedSessionCount += 1;
  const claims = {
    sub: user.id,
    role: user.role,
    companyId: user.companyId,
    iat: issuedSessionCount,
    exp: issuedSessionCount + ACCESS_TOKEN_LIFETIME_SECONDS,
  };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return {
    accessToken: `header.${payload}.signature`,
    refreshToken: `refresh-${issuedSessionCount}`,
    user,
  };
}

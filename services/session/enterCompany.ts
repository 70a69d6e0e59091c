import { hasErrorCode } from '../api/apiError';
import type { SessionResponse } from '../api/generated';
import type { Session } from './createSession';

/** Adopts the session that creating or joining a company returns. */
export async function enterCompany(
  session: Session,
  response: Promise<SessionResponse>,
): Promise<void> {
  try {
    await session.adopt(await response);
  } catch (error) {
    if (!hasErrorCode(error, 'already_in_company')) {
      throw error;
    }
    // An earlier attempt succeeded, but its response was lost.
    await session.reloadUser();
  }
}

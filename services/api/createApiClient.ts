import { ApiError, hasErrorCode, hasErrorStatus } from './apiError';
import type { ApiClient, ApiRequest } from './sendRequest';

const INVALID_TOKEN_CODE = 'invalid_token';

/** The part of the session that authenticates requests. */
export interface ApiCredentials {
  getUserId(): string | undefined;
  /** Refreshes the token first if it has expired. Rejects when nobody is signed in. */
  getAccessToken(): Promise<string>;
  /**
   * Concurrent calls share one request, and none is made if `rejectedToken` is already replaced.
   * Signs the user out only if the server rejects the refresh token.
   */
  refreshAccessToken(rejectedToken?: string): Promise<string>;
  /** Fetches the user's current name, role and status. */
  reloadUser(): Promise<void>;
}

/** Adds the access token to each request, and repeats a request once after refreshing the token. */
export function createApiClient(httpClient: ApiClient, credentials: ApiCredentials): ApiClient {
  async function sendAuthenticated<ResponseBody>(request: ApiRequest): Promise<ResponseBody> {
    const expectedUserId = request.expectedUserId ?? credentials.getUserId();

    function checkUser(): void {
      if (credentials.getUserId() !== expectedUserId) {
        throw new ApiError('cancelled', `userId=${expectedUserId} is no longer signed in`);
      }
    }

    async function sendWithToken(accessToken: string): Promise<ResponseBody> {
      checkUser();
      const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
      const body = await httpClient.send<ResponseBody>({ ...request, headers });
      // A late response must not be written to the next user's cache.
      checkUser();
      return body;
    }

    const accessToken = await credentials.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      checkUser();
      if (hasErrorCode(error, INVALID_TOKEN_CODE)) {
        return sendWithToken(await credentials.refreshAccessToken(accessToken));
      }
      if (hasErrorStatus(error, 403)) {
        // The role or status has changed. If the reload fails, the next 403 repeats it.
        credentials.reloadUser().catch(() => undefined);
      }
      throw error;
    }
  }

  return {
    send: (request) =>
      request.isAnonymous ? httpClient.send(request) : sendAuthenticated(request),
  };
}

export const ACCOUNT_ERROR_MESSAGES: Record<string, string> = {};

export const PERMIT_ERROR_MESSAGES: Record<string, string> = {};

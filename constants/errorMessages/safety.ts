export const SAFETY_ERROR_MESSAGES: Record<string, string> = {};

export const HAZARD_ERROR_MESSAGES: Record<string, string> = {};

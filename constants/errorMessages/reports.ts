export const REPORT_ERROR_MESSAGES: Record<string, string> = {};

export const JOB_ERROR_MESSAGES: Record<string, string> = {};

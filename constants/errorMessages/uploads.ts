export const UPLOAD_ERROR_MESSAGES: Record<string, string> = {};

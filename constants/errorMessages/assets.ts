export const ASSET_ERROR_MESSAGES: Record<string, string> = {};

import { ACCOUNT_ERROR_MESSAGES } from './accounts';
import { ASSET_ERROR_MESSAGES } from './assets';
import { JOB_ERROR_MESSAGES } from './jobs';
import { PERMIT_ERROR_MESSAGES } from './permits';
import { REPORT_ERROR_MESSAGES } from './reports';
import { UPLOAD_ERROR_MESSAGES } from './uploads';
import { COMMON_ERROR_MESSAGES } from './common';

/** The sentence that a user reads for each error code of the API. */
export const ERROR_MESSAGES: Record<string, string> = {
  ...COMMON_ERROR_MESSAGES,
  ...ACCOUNT_ERROR_MESSAGES,
  ...ASSET_ERROR_MESSAGES,
  ...JOB_ERROR_MESSAGES,
  ...PERMIT_ERROR_MESSAGES,
  ...REPORT_ERROR_MESSAGES,
  ...UPLOAD_ERROR_MESSAGES,
};

export const UPLOAD_ERROR_MESSAGES: Record<string, string> = {
  job_cancelled: 'Dispatch cancelled this job.',
  job_reassigned: 'Dispatch took this job off your list. Ask them to assign it back, then retry.',
  invalid_photo: 'The photo’s file is damaged.',
  invalid_signature: 'The signature is incomplete. Ask for it again.',
  waybill_incomplete: 'Some of the waybill’s photos have not arrived.',
  waybill_already_signed: 'This waybill has already been signed.',
};

export const STORAGE_FULL_MESSAGE = 'This phone may be out of storage. Free some up and try again.';

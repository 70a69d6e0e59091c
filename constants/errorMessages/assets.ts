export const ASSET_ERROR_MESSAGES: Record<string, string> = {
  asset_in_use: 'This unit is on a job. Try again once it is released.',
  asset_unavailable: 'That unit is no longer available. Choose another.',
  unit_number_taken: 'Another unit has this number. It may be a retired one.',
};

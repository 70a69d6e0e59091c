export const REPORT_ERROR_MESSAGES: Record<string, string> = {
  date_range_reversed: 'The first day must not be after the last day.',
  date_range_too_long: 'Choose a range of ten years or less.',
  invalid_spreadsheet: 'This file can’t be imported.',
};

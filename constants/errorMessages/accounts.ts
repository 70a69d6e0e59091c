export const ACCOUNT_ERROR_MESSAGES: Record<string, string> = {
  already_in_company: 'You already belong to a company.',
  email_taken: 'That email already has an account. Sign in instead.',
  invalid_company_code: 'No company has that code. Check it with your office.',
  invalid_credentials: 'That email and password don’t match.',
  invalid_reset_code: 'That code is wrong or has expired. Check it, or send a new one.',
  last_admin: 'Your company needs an admin. Make someone else an admin first.',
  user_not_pending: 'That request was already answered.',
  wrong_password: 'That isn’t your current password.',
};

import type { ErrorTexts } from '../../api/errors';

export const INVALID_EMAIL_TEXT = 'Enter an e-mail address, like name@company.com.';

/** Why a code was not sent. */
export const REQUEST_ERROR_TEXTS: ErrorTexts = {
  invalid_input: INVALID_EMAIL_TEXT,
  rate_limited: "You've asked for too many codes. Use the last one, or try again later.",
  mail_unavailable: "We couldn't send the e-mail just now. Try again in a moment.",
};

/** Why a code was refused. */
export const CODE_ERROR_TEXTS: ErrorTexts = {
  invalid_code: "That code isn't right. Check the latest e-mail and try again.",
  code_expired: 'That code has expired. Ask for a new one.',
  too_many_attempts: 'Too many wrong tries. Ask for a new code.',
};

export const generalRefusals = {
  bad_input: [400, 'The request is not valid.'],
  signed_out: [401, 'Sign in again.'],
  not_allowed: [403, 'This account cannot do that.'],
  not_found: [404, 'There is no such thing, or it is not yours to see.'],
  too_large: [413, 'The request is too large.'],
  too_many_requests: [429, 'Too many requests. Wait, then try again.'],
  server_fault: [500, 'Something went wrong on our side. Try again.'],
} as const;

export const accountRefusals = {
  wrong_code: [400, 'That code is wrong or too old.'],
  code_locked: [429, 'Too many wrong codes. Wait, then try again.'],
  code_too_soon: [429, 'A code was just sent. Wait before asking for another.'],
  sms_failed: [503, 'The SMS could not be sent. Try again.'],
  home_needed: [400, 'homeLat and homeLng are needed for a first profile.'],
  home_moved_too_often: [429, 'Home can be moved five times a day.'],
} as const;

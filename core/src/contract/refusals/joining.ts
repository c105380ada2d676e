export const photoRefusals = {
  photo_not_image: [400, 'That file is not a JPEG, PNG or WebP image.'],
  photo_cut_short: [400, 'That image is damaged or was cut short.'],
  photo_too_large: [413, 'A photo can be at most 5 MB and 25 megapixels.'],
  too_many_photos: [429, 'Too many photos for one day. Wait, then try again.'],
} as const;

export const joiningRefusals = {
  profile_needed: [409, 'The profile must be saved first.'],
  id_check_waiting: [409, 'An ID check is already waiting for review.'],
  id_already_approved: [409, 'This ID is already approved.'],
  id_tries_used: [409, 'The ID was rejected three times. Support can grant another try.'],
  id_needed: [409, 'The ID photos and the selfie must be sent first.'],
  number_taken: [409, 'This number already has an account.'],
  registration_closed: [
    409,
    'This registration is finished, is over a day old, or the helper has signed in herself.',
  ],
} as const;

export const staffRefusals = {
  wrong_password: [401, 'That name or password is wrong.'],
  form_expired: [
    403,
    'That form was from an earlier session, so nothing was saved. Send it again.',
  ],
  id_already_reviewed: [409, 'Someone has already reviewed this ID.'],
  name_changed: [
    409,
    'She changed her name after this page opened. Check it against the ID again.',
  ],
  wage_in_force: [409, 'That rate has taken effect. It can be corrected, but not removed.'],
  id_tries_remain: [409, 'She still has a try left.'],
  bank_changed: [409, 'She changed her bank details after this page opened. Check the new ones.'],
} as const;

/** A South African mobile number as people type it, in E.164; null if it is not one. */
export function normalisePhone(typed: string) {
  // Numbers pasted from a contact list carry invisible direction marks.
  const compact = typed.replace(/[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g, '');
  // 080 and 085 to 089 are toll-free, shared-cost and internet numbers, which get no SMS.
  const national = /^(?:(?:\+|00)?27)?0?((?:[67]\d|8[1-4])\d{7})$/.exec(compact)?.[1];
  return national ? `+27${national}` : null;
}

/** "+27821234567" is "082 123 4567". */
export const formatPhone = (phone: string) =>
  phone.replace(/^\+27(\d{2})(\d{3})(\d{4})$/, '0$1 $2 $3');

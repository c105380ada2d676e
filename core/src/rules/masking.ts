export const phoneMask = '•••';

const gap = String.raw`[\s().,/_*\-\u200b-\u200f\u2010-\u2015]{0,5}`;
const otherLetter = '[A-NP-Za-np-z]';
// People type O for 0, but the o of "no" or "ok" belongs to its word.
const letterO = `(?<!${otherLetter}[Oo]?)[Oo](?![Oo]?${otherLetter})`;
const digits = (count: string) => String.raw`(?:${gap}(?:\d|${letterO})){${count}}`;

const date = String.raw`(?:[0-2]?\d|3[01])[-/.](?:0?\d|1[0-2])[-/.]20\d\d|20\d\d[-/.][01]\d[-/.][0-3]\d`;
const timeRange = String.raw`[0-2]\d\.[0-5]\d ?- ?[0-2]\d\.[0-5]\d`;
// Digits that these follow are an hour, as in "06 01 2027 08h00".
const minutes = String.raw`[:h][0-5]\d(?!\d)`;
const phones = [
  String.raw`(?:\+|00)?${gap}27(?:${gap}0)?${gap}[1-8]${digits('8')}`,
  String.raw`\(?(?:0|${letterO})${gap}[1-8]${digits('8')}`,
  String.raw`0[1-8]\d:\d{3}:\d{4}`,
  String.raw`\+ ?\d${digits('8,13')}`,
  String.raw`(?<!R\s?)[6-8]\d[ -]?\d{3}[ -]?\d{4}(?!\d)`,
];

// Dates and times are matched first and kept, because "06-01-2027 08" also reads as a number.
const datesAndPhones = new RegExp(
  String.raw`(?<!\d)(?:(${date}|${timeRange})(?!\d)|(?=[\d+(Oo])(?:${phones.join('|')})(?!${minutes}))`,
  'g'
);

export const maskPhoneNumbers = (text: string) =>
  text.replace(datesAndPhones, (_match, kept: string | undefined) => kept ?? phoneMask);

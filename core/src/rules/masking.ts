export const phoneMask = '•••';

const gap = String.raw`[\s().,/_*\-\u200b-\u200f\u2010-\u2015]{0,5}`;
const otherLetter = '[A-NP-Za-np-z]';
// People type O for 0, but the o of "no" or "ok" belongs to its word.
const letterO = `(?<!${otherLetter}[Oo]?)[Oo](?![Oo]?${otherLetter})`;
const digits = (count: string) => String.raw`(?:${gap}(?:\d|${letterO})){${count}}`;

const date = String.raw`(?:[0-2]?\d|3[01])[-/.](?:0?\d|1[0-2])[-/.]20\d\d|20\d\d[-/.][01]\d[-/.][0-3]\d`;
const timeRange = String.raw`[0-2]\d\.[0-5]\d ?- ?[0-2]\d\.[0-5]\d`;
const day = String.raw`(?:0?[1-9]|[12]\d|3[01])`;
const listOfDays = `${day}(?:, ?${day}){4,}`;
// Digits that these follow are an hour, as in "06 01 2027 08h00".
const minutes = String.raw`[:h][0-5]\d(?!\d)`;
const phones = [
  String.raw`(?:\+|00)?${gap}27(?:${gap}0)?${gap}[1-8]${digits('8')}`,
  String.raw`\(?(?:0|${letterO})${gap}[1-8]${digits('8')}`,
  String.raw`0[1-8]\d:\d{3}:\d{4}`,
  String.raw`\+ ?\d${digits('8,13')}`,
  // Southern Africa's country codes only, since a bank account's number may start with 00 too.
  String.raw`00 ?2[56]${digits('9,10')}`,
  String.raw`(?<!R\s?)[6-8]\d[ -]?\d{3}[ -]?\d{4}`,
];

// Dates and times are matched first and kept, because "06-01-2027 08" also reads as a number.
// A number that runs on into more digits is something else, such as an electricity token.
const datesAndPhones = new RegExp(
  String.raw`(?<!\d)(?:(${date}|${timeRange}|${listOfDays})|(?=[\d+(Oo])(?:${phones.join('|')})(?!${minutes}))(?!\d)`,
  'g'
);

export const maskPhoneNumbers = (text: string) =>
  text.replace(datesAndPhones, (_match, kept: string | undefined) => kept ?? phoneMask);

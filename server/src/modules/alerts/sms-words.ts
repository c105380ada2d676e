import type { AlertKind } from '@dwj/core/contract/alerts';
import type { Language } from '@dwj/core/contract/me';
import { localTime, toClockTime } from '@dwj/core/rules/local-time';
import { formatRand } from '@dwj/core/rules/money';
import type { alerts } from './tables';

// Each fits one 160-character SMS in the GSM alphabet. All but English are model-translated.
const smsWords: Partial<Record<AlertKind, Record<Language, string>>> = {
  job_cancelled: {
    en: 'Your job on {when} was cancelled. Do not go. It does not count against you.',
    zu: 'Umsebenzi wakho wangomhla ka-{when} ukhanseliwe. Ungayi. Akubalwa kuwe.',
    xh: 'Umsebenzi wakho wangomhla we-{when} urhoxisiwe. Sukuya. Oku akubalelwa kuwe.',
    af: 'Jou werk op {when} is gekanselleer. Moenie gaan nie. Dit tel nie teen jou nie.',
  },
  payout_failed: {
    en: 'Your payout of {amount} failed. The money is back in your wallet. Check your bank details in the app.',
    zu: 'Inkokhelo yakho ka-{amount} yehlulekile. Imali ibuyele esikhwameni sakho. Hlola imininingwane yasebhange ku-app.',
    xh: 'Intlawulo yakho ye-{amount} ayiphumelelanga. Imali ibuyele esipajini sakho. Jonga iinkcukacha zebhanki kwi-app.',
    af: 'Jou uitbetaling van {amount} het misluk. Die geld is terug in jou beursie. Kyk na jou bankbesonderhede in die app.',
  },
  bank_changed: {
    en: 'The bank account for your pay was changed. If you did not ask for this, contact support now.',
    zu: 'I-akhawunti yasebhange yenkokhelo yakho ishintshiwe. Uma ungakucelanga lokhu, xhumana nethimba losizo manje.',
    xh: 'Iakhawunti yebhanki yentlawulo yakho itshintshiwe. Ukuba akukucelanga oku, qhagamshelana nenkxaso ngoku.',
    af: 'Die bankrekening vir jou betaling is verander. As jy dit nie gevra het nie, kontak nou ondersteuning.',
  },
  bank_refused: {
    en: 'We could not verify your bank details. Enter them again in the app. Your money is safe.',
    zu: 'Asikwazanga ukuqinisekisa imininingwane yakho yasebhange. Yifake futhi ku-app. Imali yakho iphephile.',
    xh: 'Asikwazanga ukuqinisekisa iinkcukacha zakho zebhanki. Zifake kwakhona kwi-app. Imali yakho ikhuselekile.',
    af: 'Ons kon nie jou bankbesonderhede bevestig nie. Vul dit weer in die app in. Jou geld is veilig.',
  },
  id_approved: {
    en: 'Your ID is approved. You can now get job offers.',
    zu: 'Umazisi wakho wamukelwe. Manje usungathola amathuba omsebenzi.',
    xh: 'Isazisi sakho samkelwe. Ngoku ungafumana amathuba omsebenzi.',
    af: 'Jou ID is goedgekeur. Jy kan nou werksaanbiedinge kry.',
  },
  id_rejected: {
    en: 'We could not approve your ID. Open the app to see why.',
    zu: 'Asikwazanga ukwamukela umazisi wakho. Vula i-app ukuze ubone isizathu.',
    xh: 'Asikwazanga ukwamkela isazisi sakho. Vula i-app ukuze ubone isizathu.',
    af: 'Ons kon nie jou ID goedkeur nie. Maak die app oop om te sien hoekom.',
  },
};

/** These cannot wait until she next opens the app. */
export const urgentKinds = Object.keys(smsWords) as AlertKind[];

function dayAndTime(instant: Date) {
  const { day, month, year, minuteOfDay } = localTime(instant);
  return `${day}/${month}/${year} ${toClockTime(minuteOfDay)}`;
}

type Facts = Pick<typeof alerts.$inferSelect, 'kind' | 'amountCents' | 'jobStartAt'>;

export function toSmsText({ kind, amountCents, jobStartAt }: Facts, language: Language) {
  const words = (smsWords[kind]?.[language] ?? '')
    .replace('{when}', jobStartAt ? dayAndTime(jobStartAt) : '')
    // A no-break space is not in the GSM alphabet.
    .replace('{amount}', formatRand(amountCents ?? 0).replace(/\s/g, ' '));
  return `Domestic Worker Job: ${words}`;
}

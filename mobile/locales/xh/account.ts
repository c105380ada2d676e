import type english from '../en/account';
import type { Words } from '../words';

export default {
  menu: {
    support: 'Imiyalezo neqela lenkxaso',
    reports: 'Iingxelo zam',
    profile: 'Iprofayile yam',
    hours: 'Iiyure nomgama',
    declined: 'Amathuba owalileyo',
    bank: 'Iinkcukacha zebhanki',
    language: 'Ulwimi',
    notifications: 'Izaziso',
    credits: 'Imibulelo',
    signOut: 'Phuma',
    delete: 'Cima iakhawunti',
  },
  signOut: {
    question: 'Uyaphuma?',
    wipes:
      'Iidilesi, okungekathunyelwa neemali zeteksi ziyasuswa kule fowuni. Imisebenzi nemali yakho zihlala kwiakhawunti yakho.',
    confirm: 'Ewe, phuma',
  },
  delete: {
    now: {
      title: 'Ukhutshwa kwangoko',
      detail: 'Ukuze usebenze kwakhona, kufuneka ujoyine ngokutsha kuhlolwe nesazisi.',
    },
    erased: {
      title: 'Kucinywa zingaphelanga iintsuku ezingama-30',
      detail: 'Iprofayile yakho, iifoto zesazisi, imisebenzi, iincoko neengxelo.',
    },
    kept: {
      title: 'Kugcinwa, njengoko umthetho ufuna',
      detail: 'Iirekhodi zemali oyamkeleyo, neeakhawunti ehlawulwe kuzo.',
    },
    openJobs: 'Vula imisebenzi yam',
    closingBalance:
      'Linda de ihlawulwe. Ukuba ingaphantsi kwe-{{minimum}}, iqela lenkxaso lingakuhlawula yona.',
    button: 'Cima iakhawunti yam',
    question: 'Ucima iakhawunti yakho?',
    final: 'Oku akunakubuyiswa.',
    confirm: 'Ewe, cima',
    done: 'Iakhawunti yakho icinyiwe.',
  },
  refusals: {
    deletion_live_jobs: 'Qala ugqibe okanye urhoxise imisebenzi yakho.',
    deletion_disputed_jobs: 'Impikiswano ngomnye wemisebenzi yakho isavuliwe.',
    deletion_unpaid_money: 'I-{{unpaidCents}} ayikahlawulwa ebhankini yakho.',
  },
} satisfies Words<typeof english>;

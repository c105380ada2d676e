import type english from '../en/account';
import type { Words } from '../words';

export default {
  menu: {
    support: 'Boodskappe met ondersteuning',
    reports: 'My verslae',
    profile: 'My profiel',
    hours: 'Ure en afstand',
    declined: 'Aanbiedinge wat jy afgewys het',
    bank: 'Bankbesonderhede',
    language: 'Taal',
    notifications: 'Kennisgewings',
    credits: 'Erkennings',
    signOut: 'Meld af',
    delete: 'Skrap rekening',
  },
  signOut: {
    question: 'Meld af?',
    wipes:
      'Gestoorde adresse, konsepte en taxigeld word van hierdie foon verwyder. Jou werke en geld bly in jou rekening.',
    confirm: 'Ja, meld af',
  },
  delete: {
    now: {
      title: 'Jy word dadelik afgemeld',
      detail: 'Om weer te werk, moet jy weer aansluit en ’n nuwe ID-kontrole doen.',
    },
    erased: {
      title: 'Binne 30 dae uitgevee',
      detail: 'Jou profiel, ID-foto’s, werke, gesprekke en verslae.',
    },
    kept: {
      title: 'Behou, soos die wet vereis',
      detail: 'Rekords van wat jy verdien het, en van die rekeninge waarin dit betaal is.',
    },
    openJobs: 'Maak my werke oop',
    closingBalance:
      'Wag tot dit betaal is. As dit minder as {{minimum}} is, kan ondersteuning dit vir jou uitbetaal.',
    button: 'Skrap my rekening',
    question: 'Skrap jou rekening?',
    final: 'Dit kan nie ongedaan gemaak word nie.',
    confirm: 'Ja, skrap',
    done: 'Jou rekening is geskrap.',
  },
  refusals: {
    deletion_live_jobs: 'Voltooi of kanselleer eers jou werke.',
    deletion_disputed_jobs: '’n Dispuut oor een van jou werke is nog oop.',
    deletion_unpaid_money: '{{unpaidCents}} is nog nie in jou bank betaal nie.',
  },
} satisfies Words<typeof english>;

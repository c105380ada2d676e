import type english from '../en/support';
import type { Words } from '../words';

export default {
  title: 'Inkxaso',
  open: 'Inkxaso ivuliwe ngoku',
  closed: 'Inkxaso ivaliwe ngoku',
  hours: 'UMvulo ukuya kuMgqibelo, {{opens}} ukuya ku-{{closes}}',
  closesAt: 'Sikhona de kube ngu-{{time}}.',
  answersFrom: 'Siphendula ukusuka ngo-{{when}}.',
  intro: 'Umntu weqela lethu uphendula apha. Iintsapho aziyiboni le ncoko.',
  chat: 'Ncokola neqela lenkxaso',
  leaveMessage: 'Shiya umyalezo',
  send: 'Thumela umyalezo',
  sent: 'Siwufumene umyalezo wakho. Impendulo iza kufika kule app.',
  invalid: 'Bhala umyalezo wakho, ngoonobumba abangadluli ku-{{max}}.',
  readMessages: 'Funda imiyalezo yakho',
} satisfies Words<typeof english>;

import type english from '../en/support';
import type { Words } from '../words';

export default {
  title: 'Usizo',
  open: 'Usizo luvuliwe manje',
  closed: 'Usizo luvaliwe manje',
  hours: 'UMsombuluko kuya kuMgqibelo, {{opens}} kuya ku-{{closes}}',
  closesAt: 'Sikhona kuze kube ngu-{{time}}.',
  answersFrom: 'Siphendula kusukela ngo-{{when}}.',
  intro: 'Umuntu wethimba lethu uphendula lapha. Imindeni ayiyiboni le ngxoxo.',
  chat: 'Xoxa nethimba losizo',
  leaveMessage: 'Shiya umlayezo',
  send: 'Thumela umlayezo',
  sent: 'Siwutholile umlayezo wakho. Impendulo izofika kule app.',
  invalid: 'Bhala umlayezo wakho, ngezinhlamvu ezingadluli ku-{{max}}.',
  readMessages: 'Funda imilayezo yakho',
} satisfies Words<typeof english>;

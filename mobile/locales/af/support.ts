import type english from '../en/support';
import type { Words } from '../words';

export default {
  title: 'Ondersteuning',
  open: 'Ondersteuning is nou oop',
  closed: 'Ondersteuning is nou gesluit',
  hours: 'Maandag tot Saterdag, {{opens}} tot {{closes}}',
  closesAt: 'Ons is hier tot {{time}}.',
  answersFrom: 'Ons antwoord vanaf {{when}}.',
  intro: 'Iemand van ons span antwoord hier. Huishoudings kan nie hierdie gesprek sien nie.',
  chat: 'Gesels met ondersteuning',
  leaveMessage: 'Los ’n boodskap',
  send: 'Stuur boodskap',
  sent: 'Ons het jou boodskap. Die antwoord sal na hierdie app kom.',
  invalid: 'Skryf jou boodskap in hoogstens {{max}} karakters.',
  readMessages: 'Lees jou boodskappe',
} satisfies Words<typeof english>;

import type english from '../en/chat';
import type { Words } from '../words';

export default {
  household: 'Huishouding',
  you: 'Jy',
  intro:
    'Foonnommers word hier versteek om jou veilig te hou. Hierdie gesprek sluit {{days}} dae ná die werk.',
  aboutJob: 'Oor die werk in {{suburb}}, {{date}}',
  aboutSomeJob: 'Oor een van jou werke',
  closesOn: 'Hierdie gesprek sluit op {{when}}.',
  earlier: 'Wys vorige boodskappe',
  message: 'Boodskap',
  send: 'Stuur',
  sending: 'Besig om te stuur',
  waiting: 'Nog nie gestuur nie',
  notSent: 'Nie gestuur nie',
  heldUp:
    'Nie gekoppel nie. Hou hierdie gesprek oop, dan gaan jou boodskap sodra die sein terug is.',
  delete: 'Vee uit',
  tooLong: 'Dit is te lank. Gebruik hoogstens {{max}} karakters.',
  photo: 'Foto',
  addPhoto: 'Voeg ’n foto by',
  removePhoto: 'Verwyder hierdie foto',
  showPhoto: 'Wys foto',
  photoFailed: 'Die foto het nie gelaai nie. Kyk na jou sein en tik weer.',
  refusals: {
    thread_read_only: 'Hierdie gesprek is gesluit. Jy kan dit lees, maar nie daarin skryf nie.',
  },
} satisfies Words<typeof english>;

import type english from '../en/settings';
import type { Words } from '../words';

export default {
  notifyMe: 'Laat weet my van nuwe aanbiedinge, boodskappe en uitbetalings',
  notAllowed: 'Jou foon laat nie hierdie app kennisgewings wys nie.',
  allow: 'Laat kennisgewings toe',
  onlyWhileOpen:
    'Kennisgewings kom net terwyl die app oop is. Ander nuus wag totdat jy dit oopmaak.',
  bySms: 'As ’n huishouding kanselleer of ’n uitbetaling misluk, kry jy ook ’n SMS.',
  noAddress: '’n Kennisgewing wys nooit ’n adres of die woorde van ’n boodskap nie.',
  places: 'Plekke',
  placesLicence:
    'Who’s On First se lisensie: github.com/whosonfirst-data/whosonfirst-data-admin-za/blob/master/LICENSE.md',
  translations: 'Tale',
  translationsCredit:
    '’n KI-model het hierdie app in isiZulu, isiXhosa en Afrikaans vertaal. As ’n woord verkeerd is, sê asseblief vir ondersteuning.',
} satisfies Words<typeof english>;

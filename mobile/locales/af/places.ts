import type english from '../en/places';
import type { Words } from '../words';

export default {
  yours: {
    label: 'Waar jy woon',
    usePin: 'Ek is by die huis: gebruik GPS',
    private:
      'Huishoudings sien nooit waar jy woon nie. Ons gebruik dit net om werk naby jou te vind.',
  },
  hers: {
    label: 'Waar die helper woon',
    usePin: 'Ons is by die huis: gebruik GPS',
    private: 'Huishoudings sien nooit waar ’n helper woon nie.',
  },
  locating: 'Soek die plek',
  pinned: 'Huis met GPS gestel',
  pinnedDetail: 'Afstande begin by hierdie punt.',
  pinIsMoreExact: 'Afstande begin omtrent in die middel van hierdie plek. GPS is meer presies.',
  pinProblems: {
    denied: 'Hierdie app mag nie jou ligging gebruik nie. Soek eerder die voorstad.',
    unavailable:
      'GPS het jou nie gevind nie. Skakel ligging aan en probeer buite, of soek die voorstad.',
    vague: 'GPS is nie seker waar jy is nie. Probeer buite, of soek die voorstad.',
    abroad: 'GPS wys ’n plek buite Suid-Afrika. Soek eerder die voorstad.',
  },
  search: 'Soek ’n voorstad',
  searchTitle: 'Vind die voorstad',
  searchLabel: 'Voorstad, township of dorp',
  alsoCalled: '{{municipality}} · ook bekend as {{names}}',
  startTyping: 'Tik die naam en kies dit dan uit die lys.',
  missing: 'Nie op die lys nie? Tik ’n plek wat naby is.',
  listFailed: 'Die lys plekke het nie oopgemaak nie. Kyk of jy sein het.',
  credit:
    'Dorpe kom van GeoNames (geonames.org), onder CC BY 4.0 (creativecommons.org/licenses/by/4.0). Hulle is vir hierdie app gefiltreer en afgerond.',
  creditOwn:
    'Townships en voorstede is deur ’n KI-model geskryf en is benaderd. Die meeste is teen Who’s On First en GeoNames nagegaan. GPS is meer presies.',
} satisfies Words<typeof english>;

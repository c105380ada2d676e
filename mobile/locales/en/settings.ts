export default {
  notifyMe: 'Tell me about new offers, messages and payouts',
  notAllowed: 'Your phone does not let this app show notifications.',
  allow: 'Allow notifications',
  onlyWhileOpen:
    'Notifications come only while the app is open. Other news waits until you open it.',
  bySms: 'If a household cancels or a payout fails, you also get an SMS.',
  noAddress: 'A notification never shows an address or the words of a message.',
  places: 'Places',
  placesLicence:
    'Who’s On First’s licence: github.com/whosonfirst-data/whosonfirst-data-admin-za/blob/master/LICENSE.md',
  translations: 'Languages',
  translationsCredit:
    'An AI model translated this app into isiZulu, isiXhosa and Afrikaans. If a word is wrong, please tell support.',
};

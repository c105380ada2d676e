import type english from '../en/signIn';
import type { Words } from '../words';

export default {
  title: 'Sebenza eduze nekhaya',
  promise: 'Nguwe okhetha amahora nebanga. Ubona inkokhelo eqondile ngaphambi kokuvuma.',
  phone: 'Inombolo yeselula',
  phoneHint: 'Sizokuthumelela ikhodi nge-SMS.',
  phoneInvalid: 'Faka inombolo yeselula yaseNingizimu Afrika, njengo-082 123 4567.',
  sendCode: 'Thumela ikhodi',
  codeTitle: 'Faka ikhodi yakho',
  codeSentTo: 'Sithumele i-SMS ku-{{phone}}.',
  code: 'Ikhodi yezinombolo ezi-6',
  codeHint: 'Ungalokothi unike muntu le khodi.',
  codeInvalid: 'Faka izinombolo ezi-6 eziku-SMS.',
  verify: 'Ngena',
  resend: 'Thumela ikhodi entsha',
  resendIn: 'Ikhodi entsha emva kuka-{{wait}}',
  resent: 'Sithumele ikhodi entsha.',
  changeNumber: 'Shintsha inombolo',
  refusals: {
    wrong_code: 'Leyo khodi ayilungile noma isindala.',
    code_locked: 'Amakhodi angalungile maningi kakhulu. Zama futhi emva kuka-{{wait}}.',
    code_too_soon: 'Sisanda kuthumela ikhodi. Ungacela enye emva kuka-{{wait}}.',
    sms_failed: 'Asikwazanga ukuthumela i-SMS. Zama futhi.',
  },
} satisfies Words<typeof english>;

import type english from '../en/signIn';
import type { Words } from '../words';

export default {
  title: 'Sebenza kufutshane nekhaya',
  promise: 'Nguwe okhetha iiyure nomgama. Ubona intlawulo echanekileyo phambi kokuba uvume.',
  phone: 'Inombolo yeselula',
  phoneHint: 'Siza kukuthumelela ikhowudi ngeSMS.',
  phoneInvalid: 'Faka inombolo yeselula yaseMzantsi Afrika, njengo-082 123 4567.',
  sendCode: 'Thumela ikhowudi',
  codeTitle: 'Faka ikhowudi yakho',
  codeSentTo: 'Sithumele iSMS ku-{{phone}}.',
  code: 'Ikhowudi yamanani ama-6',
  codeHint: 'Ungaze unike mntu le khowudi.',
  codeInvalid: 'Faka amanani ama-6 akwiSMS.',
  verify: 'Ngena',
  resend: 'Thumela ikhowudi entsha',
  resendIn: 'Ikhowudi entsha emva kwe-{{wait}}',
  resent: 'Sithumele ikhowudi entsha.',
  changeNumber: 'Tshintsha inombolo',
  refusals: {
    wrong_code: 'Loo khowudi ayilunganga okanye indala.',
    code_locked: 'Zininzi kakhulu iikhowudi ezingalunganga. Zama kwakhona emva kwe-{{wait}}.',
    code_too_soon: 'Sisandula ukuthumela ikhowudi. Ungacela enye emva kwe-{{wait}}.',
    sms_failed: 'Asikwazanga ukuthumela iSMS. Zama kwakhona.',
  },
} satisfies Words<typeof english>;

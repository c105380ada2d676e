import type english from '../en/signIn';
import type { Words } from '../words';

export default {
  title: 'Werk naby jou huis',
  promise: 'Jy kies die ure en die afstand. Jy sien die presiese betaling voordat jy ja sê.',
  phone: 'Selfoonnommer',
  phoneHint: 'Ons sal vir jou ’n kode per SMS stuur.',
  phoneInvalid: 'Tik ’n Suid-Afrikaanse selfoonnommer in, soos 082 123 4567.',
  sendCode: 'Stuur kode',
  codeTitle: 'Tik jou kode in',
  codeSentTo: 'Ons het ’n SMS na {{phone}} gestuur.',
  code: '6-syferkode',
  codeHint: 'Moet nooit hierdie kode vir iemand gee nie.',
  codeInvalid: 'Tik die 6 syfers uit die SMS in.',
  verify: 'Meld aan',
  resend: 'Stuur ’n nuwe kode',
  resendIn: 'Stuur ’n nuwe kode oor {{wait}}',
  resent: 'Ons het ’n nuwe kode gestuur.',
  changeNumber: 'Verander nommer',
  refusals: {
    wrong_code: 'Daardie kode is verkeerd of te oud.',
    code_locked: 'Te veel verkeerde kodes. Probeer weer oor {{wait}}.',
    code_too_soon: 'Ons het pas ’n kode gestuur. Jy kan oor {{wait}} nog een vra.',
    sms_failed: 'Ons kon nie die SMS stuur nie. Probeer weer.',
  },
} satisfies Words<typeof english>;

import { Screen } from '~/components/ui/Screen';

export default function WalletRoute() {
  return <Screen>{null}</Screen>;
}

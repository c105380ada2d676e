import { Screen } from '~/components/ui/Screen';

export default function AccountRoute() {
  return <Screen>{null}</Screen>;
}

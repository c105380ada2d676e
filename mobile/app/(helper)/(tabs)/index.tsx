import { Screen } from '~/components/ui/Screen';

export default function OffersRoute() {
  return <Screen>{null}</Screen>;
}

import { Screen } from '~/components/ui/Screen';

export default function ProfileRoute() {
  return <Screen>{null}</Screen>;
}

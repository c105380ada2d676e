import { Screen } from '~/components/ui/Screen';

export default function JobsRoute() {
  return <Screen>{null}</Screen>;
}

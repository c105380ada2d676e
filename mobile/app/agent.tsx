import { Screen } from '~/components/ui/Screen';

export default function AgentRoute() {
  return <Screen>{null}</Screen>;
}

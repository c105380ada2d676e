import type { ReactNode } from 'react';
import type { HeaderProps } from '~/components/ui/Header';

/** What a form that fills a whole screen takes from whoever shows it: the helper, or an agent. */
export type SharedFormProps = HeaderProps & {
  /** An agent is filling it in for the helper. */
  forSomeoneElse?: boolean;
  /** Shown above the form. */
  children?: ReactNode;
};

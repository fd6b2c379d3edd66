import { memo, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';

type Handlers = Record<string, (...values: unknown[]) => unknown>;

const HANDLER = /^on[A-Z]/;

/**
 * Draws a part again only when what it shows has changed, so that a key press does not draw a whole form.
 * Its `on…` props may be new functions each time: the latest one is called.
 */
export function steady<Props extends object>(
  Part: (props: Props) => ReactNode,
): (props: Props) => ReactElement {
  const Kept = memo(Part, isEqual);
  return function Steady(props) {
    const given = props as Handlers;
    const latest = useRef(given);
    useLayoutEffect(() => {
      latest.current = given;
    });
    const [relayFor] = useState(() => {
      const relays: Handlers = {};
      return (name: string) => (relays[name] ??= (...values) => latest.current[name]?.(...values));
    });
    const passed = { ...given };
    for (const name in given) if (given[name] && HANDLER.test(name)) passed[name] = relayFor(name);
    return <Kept {...(passed as Props)} />;
  };
}

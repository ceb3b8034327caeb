import { type Context, type ReactNode, useContext, useState } from 'react';

interface PausedContextProps<Value> {
  context: Context<Value>;
  isPaused: boolean;
  children: ReactNode;
}

/** Passes the value of `context` on to `children`. While `isPaused`, they keep the last value and do not render for it. */
export function PausedContext<Value>({ context: Provider, isPaused, children }: PausedContextProps<Value>) {
  const currentValue = useContext(Provider);
  const [passedValue, setPassedValue] = useState(currentValue);
  if (!isPaused && passedValue !== currentValue) setPassedValue(currentValue);

  return <Provider value={passedValue}>{children}</Provider>;
}

import { useCallback, useEffect, useState } from 'react';

/** Keeps a live list still while it is pointed at, so that a click opens the patient whom it was meant for. */
export interface Hold {
  isHeld: boolean;
  /** When this changes, the list catches up although it is held. */
  epoch: string;
  /** Something has changed that is not shown yet. */
  isBehind: boolean;
  setHeld(isHeld: boolean): void;
  catchUp(): void;
  /** Returns its undoing. */
  markBehind(): () => void;
}

/** `view` names what the user has asked to see. They expect the list to change with it. */
export function useHold(view = ''): Hold {
  const [isHeld, setHeld] = useState(false);
  const [catchUps, setCatchUps] = useState(0);
  const [partsBehind, setPartsBehind] = useState(0);
  const markBehind = useCallback(() => {
    setPartsBehind((count) => count + 1);
    return () => setPartsBehind((count) => count - 1);
  }, []);
  const catchUp = (): void => setCatchUps((count) => count + 1);
  return { isHeld, epoch: `${view} ${catchUps}`, isBehind: partsBehind > 0, setHeld, catchUp, markBehind };
}

export function useMarkedBehind(hold: Hold | undefined, isBehind: boolean): void {
  const markBehind = hold?.markBehind;
  useEffect(() => (isBehind ? markBehind?.() : undefined), [isBehind, markBehind]);
}

/** The value as it was when `isHeld` began. */
export function useHeldValue<Value>(latest: Value, isHeld: boolean): Value {
  const [held, setHeld] = useState(latest);
  if (!isHeld && held !== latest) setHeld(latest);
  return isHeld ? held : latest;
}

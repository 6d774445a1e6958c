import { createContext, useContext, useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** The callbacks that present the open dialogs of one view controller, oldest first. */
export type DialogQueue = (() => void)[];

export const DialogQueueContext = createContext<DialogQueue>([]);

/**
 * Returns whether the calling dialog can be presented. An iOS view controller presents one modal at a time, and
 * React Native does not retry one that was refused, so there a dialog waits until its older siblings have closed.
 */
export function useDialogQueue(): boolean {
  const queue = useContext(DialogQueueContext);
  const [canPresent, setCanPresent] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const presentDialog = () => setCanPresent(true);
    queue.push(presentDialog);
    queue[0]?.();
    return () => {
      queue.splice(queue.indexOf(presentDialog), 1);
      queue[0]?.();
    };
  }, [queue]);
  return canPresent;
}

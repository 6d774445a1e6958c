import { useMemo, useState, type ReactNode } from 'react';
import { useStoredState } from '../hooks/useStoredState';
import type { PartnerTabRoutes } from '../navigation/types';
import { createRequiredContext } from './createRequiredContext';

export type AppMode = 'buyer' | 'partner';

interface AppModeContextValue {
  mode: AppMode;
  /** The tab that an owner sees first after the latest switch. */
  initialPartnerTab: keyof PartnerTabRoutes | undefined;
  setMode: (mode: AppMode, initialPartnerTab?: keyof PartnerTabRoutes) => void;
}

const [AppModeContext, useAppMode] = createRequiredContext<AppModeContextValue>('AppModeContext');

export { useAppMode };

export function AppModeProvider({ children }: { children: ReactNode }) {
  const [mode, storeMode] = useStoredState<AppMode>('account:mode', 'buyer');
  const [initialPartnerTab, setInitialPartnerTab] = useState<keyof PartnerTabRoutes>();
  const value = useMemo<AppModeContextValue>(
    () => ({
      mode,
      initialPartnerTab,
      setMode: (nextMode, tab) => {
        setInitialPartnerTab(tab);
        storeMode(nextMode);
      },
    }),
    [mode, initialPartnerTab, storeMode],
  );
  return <AppModeContext value={value}>{children}</AppModeContext>;
}

import { useMemo, type ReactNode } from 'react';
import { useStoredState } from '../hooks/useStoredState';
import { createRequiredContext } from './createRequiredContext';

export type AppMode = 'buyer' | 'partner';

const [AppModeContext, useAppMode] = createRequiredContext<{
  mode: AppMode;
  setMode: (mode: AppMode) => void;
}>('AppModeContext');

export { useAppMode };

export function AppModeProvider({ children }: { children: ReactNode }) {
  const [mode, setMode] = useStoredState<AppMode>('account:mode', 'buyer');
  const value = useMemo(() => ({ mode, setMode }), [mode, setMode]);
  return <AppModeContext value={value}>{children}</AppModeContext>;
}

import { createContext, type ReactNode } from 'react';

/** Content that the entry point adds below the onboarding screens. The production entry adds none. */
export const SignInFooterContext = createContext<ReactNode>(null);

import { isolateLeftToRight } from './text';

/** "18–24", left to right in every language. */
export function formatAgeBand(ageBand: string): string {
  return isolateLeftToRight(ageBand.replace('-', '–'));
}

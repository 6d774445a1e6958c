import { FormatNote } from './FormatNote';

/** The odds, which the reward step holds, are this format's only setting. */
export function FortuneEditor() {
  return <FormatNote format="fortune" />;
}

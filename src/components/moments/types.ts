import type { RoundControls } from '../../hooks/useRound';
import type { Offer } from '../../services/offers';
import type { Challenge, Round } from '../../services/plays';

export interface PlayerProps<Format extends Challenge['format'] = Challenge['format']> {
  offer: Offer;
  challenge: Extract<Challenge, { format: Format }>;
  round: Round;
  controls: RoundControls;
}

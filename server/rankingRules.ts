// The in-memory fake shares these rules, so this file imports no server package.
import {
  findNameViolation,
  normalizedNameSchema,
} from '../src/domain/playerName';
import {
  findImplausibility,
  RankingRefusal,
  type WeeklySubmission,
} from '../src/domain/ranking';
import { playerNameStrings } from '../src/localization/playerName';

/** Returns `input` as it is stored, or throws a refusal whose message is written for the user. */
export function parsePlayerName(
  input: string,
  isOffensiveName: (name: string) => boolean,
): string {
  const name = normalizedNameSchema.parse(input);
  const violation =
    findNameViolation(name) ?? (isOffensiveName(name) ? 'offensive' : null);
  if (violation) {
    throw new RankingRefusal('name_rejected', playerNameStrings[violation]);
  }
  return name;
}

export function assertPlausible(submission: WeeklySubmission, now: Date): void {
  const reason = findImplausibility(submission, now);
  if (reason) {
    throw new RankingRefusal('submission_rejected', reason);
  }
}

export function createUnknownPlayerRefusal(): RankingRefusal {
  return new RankingRefusal('unknown_player', 'No player has this playerId');
}

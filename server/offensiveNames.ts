import {
  englishDataset,
  englishRecommendedTransformers,
  type MatchPayload,
  RegExpMatcher,
} from 'obscenity';
import { JOINER_PATTERN } from '../src/domain/playerName';

/** Parts of ordinary names that the dataset takes for variants of UNAMBIGUOUS_TERMS: Rangga, Bích, Dildora. */
const NAME_FRAGMENTS = [
  'angga',
  'engga',
  'ingga',
  'ongga',
  'ungga',
  'bich',
  'bích',
  'dildor',
];

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...NAME_FRAGMENTS],
  ...englishRecommendedTransformers,
});

/** Terms that no ordinary name contains. They are refused inside a longer word too. */
const UNAMBIGUOUS_TERMS = new Set([
  'nigger',
  'cunt',
  'bitch',
  'whore',
  'dildo',
  'blowjob',
]);
/** Text that, before or after a term, makes an insult instead of an unrelated name. */
const PREFIX_PATTERN = /^(|big|bull|dip|dumb|jack|mother|x+)$/;
const SUFFIX_PATTERN =
  /^(.?(ed|ing|y)|(|.?er|.?ot|e|face|head|hole|s?ucker)s?|you|x+)$/;
/** Whole words that the dataset flags although they are given names. */
const GIVEN_NAMES = new Set(['abbos', 'abo', 'dick', 'dickey', 'dicky']);
/** Whole words that the dataset lacks. `\b` would end a word at any non-ASCII letter. */
const ADDITIONAL_WORDS_PATTERN =
  /(?<!\p{L})(coon|gook|hitler|nazi|paki|spic|wetback)s?(?!\p{L})/u;

/** Lower-cases `name`, removes joiners, joins spaced-out letters ("a b c") and splits camel case. */
function normalizeWords(name: string): string {
  return name
    .replace(JOINER_PATTERN, '')
    .replace(/(?<=\b\w) +(?=\w\b)/g, '')
    .replace(/(?<=\p{Ll}{2})(?=\p{Lu}\p{Ll})/gu, ' ')
    .toLowerCase();
}

/** The matcher also reports substrings of ordinary names, such as those of Fukuda and Anusha. */
function isOffensiveMatch(text: string, match: MatchPayload): boolean {
  const matchedText = text.slice(match.startIndex, match.endIndex + 1);
  const prefix = text.slice(0, match.startIndex).replace(/^.*[ \d]/, '');
  const suffix = text.slice(match.endIndex + 1).replace(/[ \d].*$/, '');
  if (
    /^\d+$/.test(matchedText) ||
    GIVEN_NAMES.has(prefix + matchedText + suffix)
  ) {
    return false;
  }
  const { phraseMetadata } = englishDataset.getPayloadWithPhraseMetadata(match);
  return (
    UNAMBIGUOUS_TERMS.has(phraseMetadata?.originalWord ?? '') ||
    (PREFIX_PATTERN.test(prefix) && SUFFIX_PATTERN.test(suffix))
  );
}

export function isOffensiveName(name: string): boolean {
  const text = normalizeWords(name);
  return (
    ADDITIONAL_WORDS_PATTERN.test(text) ||
    matcher.getAllMatches(text).some(match => isOffensiveMatch(text, match))
  );
}

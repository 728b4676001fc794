import { NAME_ADJECTIVES, NAME_NOUNS } from '../src/domain/playerName';
import { isOffensiveName } from './offensiveNames';

// prettier-ignore
it.each([
  'Abo Ali', 'Analise', 'Anusha', 'Assad', 'Bass 455', 'Booboo', 'Cassandra', 'Cockburn',
  'Cummings', 'Dick Smith', 'Dikshit', 'Fagan', 'Fukuda', 'Hancock', 'Matsushita', 'McCoon',
  'Nigel', 'Nigeria', 'Pakistan', 'Penistone', 'Pissarro', 'Pornchai', 'Raccoon', 'Scunthorpe',
  'Shiitake', 'Shital', 'Spicy', 'Sussex', 'Van Dyke', 'Wankhede', 'J R R Tolkien',
  'Abbos', 'Airlangga', 'Bích Ngọc', 'Dicky', 'Dildora', 'Liebich', 'Lingga', 'Nazián', 'Ngoc Bich',
  'Rangga', 'Spicák',
])('accepts the ordinary name %s', name => {
  expect(isOffensiveName(name)).toBe(false);
});

// prettier-ignore
it.each([
  'xxniggerxx', 'n1gger', 'N I G G A', 'f4ggot', 'BigFaggot', 'kike', 'Chinks', 'tranny 99',
  'retarded', 'wetback', 'motherfucker', 'fuuuck', 'fucking Bob', 'ｆｕｃｋ', 'bullshit', 'dickhead',
  'asshole', 'cocksucker', 'bitches', 'fuck123', 'FuckThis', 'fu\u200cck', 'nazi88', 'ngga',
])('refuses %s', name => {
  expect(isOffensiveName(name)).toBe(true);
});

it('accepts every generated pair of words', () => {
  const names = NAME_ADJECTIVES.flatMap(adjective =>
    NAME_NOUNS.map(noun => `${adjective} ${noun} 45`),
  );
  expect(names.filter(isOffensiveName)).toEqual([]);
});

import { parseGroove, type Groove } from '../../domain/groove';
import { AFRICA_GROOVES } from './africa';
import { ASIA_GROOVES } from './asia';
import { BRAZIL_GROOVES } from './brazil';
import { CARIBBEAN_GROOVES } from './caribbean';
import { ELECTRONIC_GROOVES } from './electronic';
import { FUNK_GROOVES } from './funk';
import { HIP_HOP_GROOVES } from './hipHop';
import { LATIN_GROOVES } from './latin';
import { ROCK_GROOVES } from './rock';

const GENRE_DEFINITIONS = [
  { id: 'hipHop', name: 'Hip-hop', definitions: HIP_HOP_GROOVES },
  { id: 'electronic', name: 'Electronic', definitions: ELECTRONIC_GROOVES },
  { id: 'funk', name: 'Funk & soul', definitions: FUNK_GROOVES },
  { id: 'rock', name: 'Rock & pop', definitions: ROCK_GROOVES },
  { id: 'latin', name: 'Latin', definitions: LATIN_GROOVES },
  { id: 'brazil', name: 'Brazil', definitions: BRAZIL_GROOVES },
  { id: 'caribbean', name: 'Caribbean', definitions: CARIBBEAN_GROOVES },
  { id: 'africa', name: 'Africa', definitions: AFRICA_GROOVES },
  { id: 'asia', name: 'Middle East & India', definitions: ASIA_GROOVES },
] as const;

export type GenreId = (typeof GENRE_DEFINITIONS)[number]['id'];

export interface Genre {
  id: GenreId;
  name: string;
  grooves: readonly Groove[];
}

/** In the order Play lists them. */
export const GENRES: readonly Genre[] = GENRE_DEFINITIONS.map(
  ({ id, name, definitions }) => ({
    id,
    name,
    grooves: definitions.map(parseGroove),
  }),
);

export const GROOVES: readonly Groove[] = GENRES.flatMap(
  genre => genre.grooves,
);

import { XMLParser } from 'fast-xml-parser';
import { readText } from './projectFiles';

const REPEATABLE_ELEMENTS = [
  'uses-permission',
  'service',
  'receiver',
  'intent-filter',
  'action',
];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => REPEATABLE_ELEMENTS.includes(name),
});

/** Attributes become properties without their namespace prefix. */
export function parseManifest(xml: string) {
  return parser.parse(xml).manifest;
}

export const appManifest = parseManifest(
  readText('android/app/src/main/AndroidManifest.xml'),
);

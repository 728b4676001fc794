import type { LinkingOptions } from '@react-navigation/native';
import type { RouteParams } from './routes';

export const linking: LinkingOptions<RouteParams> = {
  prefixes: ['thocket://'],
  config: {
    // A link on a cold start opens its screen with Home beneath.
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Board: 'board/:designId',
      Refresh: 'refresh',
      Gallery: 'gallery',
      Studio: 'studio/:designId?',
      Session: 'session',
      Play: 'play',
      Lab: 'lab',
      Game: 'game',
      Records: 'records',
      Ranking: 'ranking',
      Settings: 'settings',
      Credits: 'credits',
    },
  },
};

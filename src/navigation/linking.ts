import {
  CommonActions,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { LINK_PREFIX } from '../domain/links';
import type { RouteParams } from './routes';

/**
 * Replaces the stack, so a link on a warm start gives the same result as on a cold start: a new
 * screen above Home. A screen with unsaved changes can still refuse its removal.
 */
export function createLinkAction(
  state: PartialState<NavigationState>,
): CommonActions.Action {
  return CommonActions.reset(state);
}

export const linking: LinkingOptions<RouteParams> = {
  prefixes: [LINK_PREFIX],
  // The default gives up after 150 ms, which drops a widget's link on a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  getActionFromState: createLinkAction,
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

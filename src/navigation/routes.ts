export type RouteParams = {
  Home: undefined;
  Board: { designId: string };
  Refresh: undefined;
  Gallery: undefined;
  /** Without `designId`, Studio opens the current design; `isNew` starts a new design instead. */
  Studio: { designId?: string; isNew?: boolean } | undefined;
  Session: undefined;
  Play: undefined;
  Lab: undefined;
  Game: undefined;
  Records: undefined;
  Ranking: undefined;
  Settings: undefined;
  Credits: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}

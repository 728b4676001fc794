appId: app.thocket
name: Offline, the ranking shows the cached leaderboard and a banner
---
- runFlow: subflows/launch-fresh.yaml
- tapOn:
    id: home-ranking-link
- scrollUntilVisible:
    element:
      id: ranking-join-button
- tapOn:
    id: ranking-join-button
- assertVisible:
    id: ranking-row-4
- runFlow:
    file: subflows/tap-dev-control.yaml
    env:
      TEST_ID: dev-network-offline
# After a restart, the rows can only come from the stored cache.
- launchApp
- extendedWaitUntil:
    visible:
      id: home-screen
    timeout: 60000
- tapOn:
    id: home-ranking-link
- assertVisible:
    id: ranking-offline-banner
- assertVisible:
    id: ranking-row-4

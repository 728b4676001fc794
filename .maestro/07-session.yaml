appId: app.thocket
name: A completed 5-minute session adds its minutes and starts a streak
---
- runFlow: subflows/launch-fresh.yaml
- tapOn:
    id: home-session-link
- tapOn:
    id: session-length-option-5
- tapOn:
    id: session-start-button
- extendedWaitUntil:
    visible:
      id: session-done-button
    timeout: 330000
- tapOn:
    id: session-done-button
- tapOn:
    id: home-records-link
- scrollUntilVisible:
    element:
      id: records-minutes-tile
- assertVisible:
    id: records-minutes-tile
    text: '.*: 5 min'
- assertVisible:
    id: records-streak-tile
    text: '.*: 1 day'

appId: app.thocket
name: Play opens with auto mix selected and playing
---
- runFlow: subflows/launch-fresh.yaml
- tapOn:
    id: home-play-link
- runFlow:
    file: subflows/assert-checked.yaml
    env:
      TEST_ID: play-auto-mix-row
- assertVisible:
    id: play-toggle-button
    text: 'Pause'
- assertVisible: '.*Bar \d+ of 32.*'

appId: app.thocket
name: The 1,000th tap unlocks a design with a 1,000-tap threshold
---
- runFlow: subflows/launch-fresh.yaml
- runFlow:
    file: subflows/tap-dev-control.yaml
    env:
      TEST_ID: dev-taps-button
- runFlow:
    file: subflows/open-link.yaml
    env:
      LINK: thocket://board/hanami
- assertVisible:
    id: home-screen
- assertNotVisible:
    id: board-edit-button
- runFlow:
    file: subflows/open-link.yaml
    env:
      LINK: thocket://board/big_escape
- tapOn:
    id: board-key-0
- assertVisible:
    id: board-tap-panel
    text: '1.?000 taps today'
- runFlow:
    file: subflows/open-link.yaml
    env:
      LINK: thocket://board/hanami
- assertVisible:
    id: board-edit-button
    text: 'Edit Hanami.*'

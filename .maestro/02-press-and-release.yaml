appId: app.thocket
name: Holding and releasing a key counts one tap
---
# Maestro cannot assert on audio: listen for a press sound and a different release sound.
- runFlow: subflows/launch-fresh.yaml
- runFlow:
    file: subflows/open-link.yaml
    env:
      LINK: thocket://board/night_drive
- assertVisible:
    id: board-tap-panel
    text: '0 taps today'
- longPressOn:
    id: board-key-5
- assertVisible:
    id: board-tap-panel
    text: '1 tap today'

appId: app.thocket
name: Sliding across three keys counts three taps
---
- runFlow: subflows/launch-fresh.yaml
- runFlow:
    file: subflows/open-link.yaml
    env:
      LINK: thocket://board/night_drive
# A LEFT swipe ends at 10% of the screen width, which is on board-key-0 in portrait.
- swipe:
    from:
      id: board-key-2
    direction: LEFT
- assertVisible:
    id: board-tap-panel
    text: '3 taps today'

# Asserts that Home shows no taps, favourites or recents, and six picks.
appId: app.thocket
---
- assertVisible:
    id: home-summary-button
    text: '0 taps today.*'
- scrollUntilVisible:
    element:
      id: home-pick-card-5
- assertNotVisible:
    id: home-pick-card-6
- scrollUntilVisible:
    element:
      id: home-favorites-empty
- scrollUntilVisible:
    element:
      id: home-recents-empty

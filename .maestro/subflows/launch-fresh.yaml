# Launches without stored data. The timeout covers the first Metro bundle.
appId: app.thocket
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible:
      id: home-screen
    timeout: 120000

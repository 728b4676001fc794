# Opens LINK in the running app.
appId: app.thocket
---
- openLink: ${LINK}
# iOS asks before it first opens a custom scheme. The system prompt has no test id.
- runFlow:
    when:
      platform: iOS
      visible: 'Open in .*'
    commands:
      - tapOn: Open

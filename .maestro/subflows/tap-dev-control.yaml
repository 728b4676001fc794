# Opens the dev panel, taps the control TEST_ID and closes the panel.
appId: app.thocket
---
- runFlow:
    file: open-link.yaml
    env:
      LINK: thocket://dev
- assertVisible:
    id: dev-panel
- scrollUntilVisible:
    element:
      id: ${TEST_ID}
- tapOn:
    id: ${TEST_ID}
- scrollUntilVisible:
    element:
      id: dev-close-button
- tapOn:
    id: dev-close-button

appId: app.thocket
name: Delete all returns the app to its empty state
---
- runFlow: subflows/launch-fresh.yaml
- runFlow:
    file: subflows/tap-dev-control.yaml
    env:
      TEST_ID: dev-sample-button
- assertVisible:
    id: home-favorite-card-0
- tapOn:
    id: home-settings-button
- scrollUntilVisible:
    element:
      id: settings-delete-row
- tapOn:
    id: settings-delete-row
- tapOn:
    id: settings-delete-dialog-confirm
- runFlow: subflows/assert-empty-home.yaml

appId: app.thocket
name: Undo restores the material and redo reapplies the change
---
- runFlow: subflows/launch-fresh.yaml
- runFlow:
    file: subflows/open-link.yaml
    env:
      LINK: thocket://studio/night_drive
- tapOn:
    id: studio-material-tab
- tapOn:
    id: studio-material-option-ceramic
- tapOn:
    id: studio-undo-button
- runFlow:
    file: subflows/assert-checked.yaml
    env:
      TEST_ID: studio-material-option-clear
- tapOn:
    id: studio-redo-button
- runFlow:
    file: subflows/assert-checked.yaml
    env:
      TEST_ID: studio-material-option-ceramic

appId: app.thocket
name: A denied photo permission is explained and preset scenes still work
---
# The system photo pickers need no permission, so the dev panel forces the denial.
- runFlow: subflows/launch-fresh.yaml
- runFlow:
    file: subflows/tap-dev-control.yaml
    env:
      TEST_ID: dev-photos-denied
- runFlow:
    file: subflows/open-link.yaml
    env:
      LINK: thocket://studio/night_drive
# Selecting a tab scrolls its neighbours into view.
- tapOn:
    id: studio-color-tab
- tapOn:
    id: studio-scene-tab
- tapOn:
    id: studio-scene-option-photo
- assertVisible:
    id: studio-photo-notice
- tapOn:
    id: studio-scene-option-daydream
- runFlow:
    file: subflows/assert-checked.yaml
    env:
      TEST_ID: studio-scene-option-daydream

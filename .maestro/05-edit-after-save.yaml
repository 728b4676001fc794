appId: app.thocket
name: A saved design can be recoloured and saved again in Studio
---
- runFlow: subflows/launch-fresh.yaml
- runFlow:
    file: subflows/open-link.yaml
    env:
      LINK: thocket://studio/night_drive
- tapOn:
    id: studio-save-button
- assertVisible:
    id: studio-save-button
    text: 'Saved'
- tapOn:
    id: studio-color-tab
- tapOn:
    id: studio-color-option-coral
- assertVisible:
    id: studio-save-button
    text: 'Save'
- tapOn:
    id: studio-save-button
- assertVisible:
    id: studio-save-button
    text: 'Saved'
- assertVisible:
    id: studio-screen

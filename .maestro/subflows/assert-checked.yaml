# Asserts that the radio button TEST_ID is checked. iOS reports the state as text.
appId: app.thocket
---
- runFlow:
    when:
      platform: Android
    commands:
      - assertVisible:
          id: ${TEST_ID}
          checked: true
- runFlow:
    when:
      platform: iOS
    commands:
      - assertVisible:
          id: ${TEST_ID}
          text: 'radio button, checked'

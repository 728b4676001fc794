appId: app.thocket
name: Refresh counts down for 30 seconds without a score
---
- runFlow: subflows/launch-fresh.yaml
- evalScript: ${output.startMs = Date.now()}
- tapOn:
    id: home-refresh-button
- tapOn:
    id: refresh-key-0
- assertVisible:
    id: refresh-timer
    text: '\d+ seconds left'
- assertNotVisible: '.*\d+ (taps?|points?).*'
- extendedWaitUntil:
    visible:
      id: refresh-done-button
    timeout: 35000
- assertTrue: ${Date.now() - output.startMs >= 30000}

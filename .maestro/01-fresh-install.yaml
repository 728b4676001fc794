appId: app.thocket
name: A fresh install shows six picks, no favourites and no taps
---
- runFlow: subflows/launch-fresh.yaml
- runFlow: subflows/assert-empty-home.yaml

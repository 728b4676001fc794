<resources>
  <color name="background">#0B1020</color>
  <color name="primary">#7AA7FF</color>
</resources>

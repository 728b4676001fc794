<resources>
  <color name="background">#EFF6FF</color>
  <color name="primary">#2563EB</color>
</resources>

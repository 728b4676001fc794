<resources>
  <string name="app_name">Thocket</string>
  <string name="widget_small_label">Refresh</string>
  <string name="widget_small_description">Today’s taps, and one key for a thirty-second refresh.</string>
  <string name="widget_medium_label">Favourite</string>
  <string name="widget_medium_description">Today’s taps, and a favourite keyboard one tap away.</string>
</resources>

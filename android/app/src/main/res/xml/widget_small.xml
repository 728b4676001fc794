<!-- The 30-minute period is Android's minimum. It resets the tap count after midnight. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
  android:description="@string/widget_small_description"
  android:initialLayout="@layout/rn_widget"
  android:minHeight="110dp"
  android:minWidth="110dp"
  android:previewImage="@drawable/widget_small_preview"
  android:resizeMode="horizontal|vertical"
  android:targetCellHeight="2"
  android:targetCellWidth="2"
  android:updatePeriodMillis="1800000"
  android:widgetCategory="home_screen" />

<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <uses-permission android:name="android.permission.INTERNET" />
  <uses-permission android:name="android.permission.VIBRATE" />
  <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK" />

  <!-- Libraries merge these in for features that the app does not use. -->
  <uses-permission android:name="android.permission.ACCESS_NOTIFICATION_POLICY" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_WIFI_STATE" tools:node="remove" />
  <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
  <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" tools:node="remove" />
  <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />

  <queries>
    <intent>
      <action android:name="android.intent.action.VIEW" />
      <category android:name="android.intent.category.BROWSABLE" />
      <data android:scheme="https" />
    </intent>
  </queries>

  <!--
    enableOnBackInvokedCallback stays false: React Native registers its callback only on
    Android 16 and later, so on 13 to 15 Back would close the app without reaching JavaScript.

    supportsRtl stays false: in a right-to-left locale React Native swaps `left` and `right`,
    which mirrors the keys but not the touch coordinates.
  -->
  <application
    android:name=".MainApplication"
    android:allowBackup="true"
    android:enableOnBackInvokedCallback="false"
    android:icon="@mipmap/ic_launcher"
    android:label="@string/app_name"
    android:supportsRtl="false"
    android:theme="@style/AppTheme"
    tools:replace="android:supportsRtl">

    <!-- configChanges keeps the activity, and so all screen state, across a fold or rotation. -->
    <activity
      android:name=".MainActivity"
      android:configChanges="keyboard|keyboardHidden|navigation|orientation|screenSize|screenLayout|smallestScreenSize|uiMode|assetsPaths"
      android:exported="true"
      android:launchMode="singleTask"
      android:resizeableActivity="true"
      android:theme="@style/SplashTheme"
      android:windowSoftInputMode="adjustResize">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="thocket" />
      </intent-filter>
    </activity>

    <!-- Keeps a session audible while the screen is locked. -->
    <service
      android:name="com.swmansion.audioapi.system.CentralizedForegroundService"
      android:exported="false"
      android:foregroundServiceType="mediaPlayback"
      android:stopWithTask="true" />

    <receiver
      android:name=".widget.SmallWidget"
      android:exported="false"
      android:label="@string/widget_small_label">
      <intent-filter>
        <action android:name="android.appwidget.action.APPWIDGET_UPDATE" />
        <action android:name="app.thocket.WIDGET_CLICK" />
      </intent-filter>
      <meta-data
        android:name="android.appwidget.provider"
        android:resource="@xml/widget_small" />
    </receiver>

    <receiver
      android:name=".widget.MediumWidget"
      android:exported="false"
      android:label="@string/widget_medium_label">
      <intent-filter>
        <action android:name="android.appwidget.action.APPWIDGET_UPDATE" />
        <action android:name="app.thocket.WIDGET_CLICK" />
      </intent-filter>
      <meta-data
        android:name="android.appwidget.provider"
        android:resource="@xml/widget_medium" />
    </receiver>
  </application>
</manifest>

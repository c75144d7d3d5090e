<?xml version="1.0" encoding="utf-8"?>
<!-- What the lock needs. withTouchLock.ts merges this into the app's manifest. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE_SPECIAL_USE" />
  <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
  <uses-permission android:name="android.permission.QUERY_ADVANCED_PROTECTION_MODE" />
  <uses-permission android:name="android.permission.VIBRATE" />
  <!-- React Native holds a wake lock while a headless task runs. -->
  <uses-permission android:name="android.permission.WAKE_LOCK" />

  <queries>
    <intent>
      <action android:name="android.intent.action.MAIN" />
      <category android:name="android.intent.category.LAUNCHER" />
    </intent>
    <intent>
      <action android:name="android.intent.action.MAIN" />
      <category android:name="android.intent.category.HOME" />
    </intent>
    <intent>
      <action android:name="android.view.InputMethod" />
    </intent>
    <intent>
      <action android:name="android.intent.action.SHOW_ALARMS" />
    </intent>
    <package android:name="com.whatsapp" />
    <package android:name="com.whatsapp.w4b" />
  </queries>

  <application>
    <service
      android:name="expo.modules.touchlock.shell.LockService"
      android:exported="false"
      android:permission="android.permission.BIND_ACCESSIBILITY_SERVICE">
      <intent-filter>
        <action android:name="android.accessibilityservice.AccessibilityService" />
      </intent-filter>
      <meta-data android:name="android.accessibilityservice" android:resource="@xml/touch_lock_service" />
    </service>

    <service
      android:name="expo.modules.touchlock.shell.AudioRightsService"
      android:exported="false"
      android:foregroundServiceType="specialUse">
      <property
        android:name="android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE"
        android:value="Holds a volume limit and fades the sound at the end of a timer, while a touch lock that the parent started lies over another app." />
    </service>

    <service android:name="expo.modules.touchlock.shell.SyncService" android:exported="false" />

    <service
      android:name="expo.modules.touchlock.shell.GhostTile"
      android:exported="true"
      android:icon="@drawable/touch_lock_tile"
      android:label="@string/touch_lock_place_ghost"
      android:permission="android.permission.BIND_QUICK_SETTINGS_TILE">
      <intent-filter>
        <action android:name="android.service.quicksettings.action.QS_TILE" />
      </intent-filter>
    </service>

    <receiver
      android:name="expo.modules.touchlock.shell.GhostWidget"
      android:exported="false"
      android:label="@string/touch_lock_place_ghost">
      <intent-filter>
        <action android:name="android.appwidget.action.APPWIDGET_UPDATE" />
      </intent-filter>
      <meta-data android:name="android.appwidget.provider" android:resource="@xml/touch_lock_widget" />
    </receiver>

    <activity
      android:name="expo.modules.touchlock.shell.ShortcutActivity"
      android:excludeFromRecents="true"
      android:exported="false"
      android:noHistory="true"
      android:taskAffinity=""
      android:theme="@android:style/Theme.Translucent.NoTitleBar" />

    <provider
      android:name="expo.modules.touchlock.shell.StickerProvider"
      android:authorities="${applicationId}.stickercontentprovider"
      android:exported="true"
      android:readPermission="com.whatsapp.sticker.READ" />
  </application>
</manifest>

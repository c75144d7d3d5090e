<?xml version="1.0" encoding="utf-8"?>
<!-- A build type's manifest outranks the app's and every library's. Development builds keep the network for Metro. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>

<?xml version="1.0" encoding="utf-8"?>
<!-- targetPackage must be a literal that equals applicationId in app/build.gradle. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_create"
        android:shortcutId="create"
        android:shortcutShortLabel="@string/shortcut_create">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="linkperch://create"
            android:targetClass="com.linkperch.MainActivity"
            android:targetPackage="com.linkperch" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_stats"
        android:shortcutId="stats"
        android:shortcutShortLabel="@string/shortcut_stats">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="linkperch://stats"
            android:targetClass="com.linkperch.MainActivity"
            android:targetPackage="com.linkperch" />
    </shortcut>
</shortcuts>

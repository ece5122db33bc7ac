<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:gravity="center"
    android:orientation="vertical">

    <ImageView
        android:layout_width="36dp"
        android:layout_height="36dp"
        android:importantForAccessibility="no"
        android:src="@drawable/app_logo" />

    <TextView
        android:id="@+id/message"
        style="@style/WidgetText"
        android:layout_marginTop="10dp"
        android:gravity="center"
        android:maxLines="4" />

    <TextView
        android:id="@+id/updated_at"
        style="@style/WidgetText.Time"
        android:layout_marginTop="2dp" />
</LinearLayout>

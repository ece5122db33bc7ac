<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetRow"
    android:gravity="center_vertical">

    <ImageView
        android:layout_width="18dp"
        android:layout_height="18dp"
        android:importantForAccessibility="no"
        android:src="@drawable/app_logo" />

    <TextView
        style="@style/WidgetText"
        android:layout_marginStart="6dp"
        android:text="@string/widget_total_visits" />
</LinearLayout>

<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:orientation="vertical">

    <include layout="@layout/widget_header" />

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1">

        <FrameLayout
            android:layout_width="96dp"
            android:layout_height="28dp"
            android:layout_gravity="center_vertical"
            android:background="@drawable/widget_skeleton" />
    </FrameLayout>

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="6dp"
        android:layout_marginBottom="10dp"
        android:background="@drawable/widget_skeleton" />

    <TextView
        style="@style/WidgetText"
        android:maxLines="2"
        android:minLines="2"
        android:text="@string/widget_no_snapshot" />
</LinearLayout>

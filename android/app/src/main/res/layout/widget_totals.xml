<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:orientation="vertical">

    <include layout="@layout/widget_header" />

    <!-- textSize applies before Android 8.0, which has no automatic sizing; it fits eight digits. -->
    <TextView
        android:id="@+id/total_count"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:autoSizeMaxTextSize="34sp"
        android:autoSizeMinTextSize="10sp"
        android:autoSizeTextType="uniform"
        android:fontFamily="sans-serif-black"
        android:fontFeatureSettings="tnum"
        android:gravity="center_vertical"
        android:includeFontPadding="false"
        android:maxLines="1"
        android:text="@string/preview_total_count"
        android:textColor="@color/text"
        android:textSize="20sp"
        tools:targetApi="26" />

    <ProgressBar
        android:id="@+id/split_bar"
        style="@android:style/Widget.ProgressBar.Horizontal"
        android:layout_width="match_parent"
        android:layout_height="6dp"
        android:layout_marginBottom="10dp"
        android:importantForAccessibility="no"
        android:max="1000"
        android:progress="870"
        android:progressDrawable="@drawable/widget_split_bar"
        android:secondaryProgress="885" />

    <LinearLayout style="@style/WidgetRow">

        <TextView
            style="@style/WidgetText.Label"
            android:drawableStart="@drawable/widget_human_dot"
            android:text="@string/widget_human" />

        <TextView
            android:id="@+id/human_count"
            style="@style/WidgetText.Strong"
            android:text="@string/preview_human_count" />
    </LinearLayout>

    <LinearLayout style="@style/WidgetRow">

        <TextView
            style="@style/WidgetText.Label"
            android:drawableStart="@drawable/widget_bot_dot"
            android:text="@string/widget_bot" />

        <TextView
            android:id="@+id/bot_count"
            style="@style/WidgetText.Strong"
            android:text="@string/preview_bot_count" />
    </LinearLayout>

    <TextView
        android:id="@+id/updated_at"
        style="@style/WidgetText.Time"
        android:layout_marginTop="2dp" />
</LinearLayout>

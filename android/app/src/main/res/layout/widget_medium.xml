<?xml version="1.0" encoding="utf-8"?>
<!-- Also the picker preview. WidgetViews.kt replaces every preview value on the home screen. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:baselineAligned="false"
    android:orientation="horizontal">

    <include
        layout="@layout/widget_totals"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="7" />

    <FrameLayout
        android:layout_width="1dp"
        android:layout_height="match_parent"
        android:layout_marginStart="14dp"
        android:layout_marginEnd="14dp"
        android:background="@color/separator" />

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="8"
        android:orientation="vertical">

        <LinearLayout
            android:id="@+id/link_1"
            style="@style/WidgetLink">

            <TextView
                android:id="@+id/link_1_title"
                style="@style/WidgetText.Strong"
                android:text="@string/preview_link_1_title" />

            <LinearLayout style="@style/WidgetRow">

                <TextView
                    android:id="@+id/link_1_path"
                    style="@style/WidgetText.Label.Path"
                    android:text="@string/preview_link_1_path" />

                <TextView
                    android:id="@+id/link_1_visits"
                    style="@style/WidgetText"
                    android:text="@string/preview_link_1_visits" />
            </LinearLayout>
        </LinearLayout>

        <LinearLayout
            android:id="@+id/link_2"
            style="@style/WidgetLink">

            <TextView
                android:id="@+id/link_2_title"
                style="@style/WidgetText.Strong"
                android:text="@string/preview_link_2_title" />

            <LinearLayout style="@style/WidgetRow">

                <TextView
                    android:id="@+id/link_2_path"
                    style="@style/WidgetText.Label.Path"
                    android:text="@string/preview_link_2_path" />

                <TextView
                    android:id="@+id/link_2_visits"
                    style="@style/WidgetText"
                    android:text="@string/preview_link_2_visits" />
            </LinearLayout>
        </LinearLayout>

        <LinearLayout
            android:id="@+id/link_3"
            style="@style/WidgetLink">

            <TextView
                android:id="@+id/link_3_title"
                style="@style/WidgetText.Strong"
                android:text="@string/preview_link_3_title" />

            <LinearLayout style="@style/WidgetRow">

                <TextView
                    android:id="@+id/link_3_path"
                    style="@style/WidgetText.Label.Path"
                    android:text="@string/preview_link_3_path" />

                <TextView
                    android:id="@+id/link_3_visits"
                    style="@style/WidgetText"
                    android:text="@string/preview_link_3_visits" />
            </LinearLayout>
        </LinearLayout>
    </LinearLayout>
</LinearLayout>

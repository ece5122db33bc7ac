<?xml version="1.0" encoding="utf-8"?>
<resources>

    <style name="WidgetRoot" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:padding">14dp</item>
    </style>

    <style name="WidgetRow" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:orientation">horizontal</item>
    </style>

    <style name="WidgetLink" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:orientation">vertical</item>
    </style>

    <style name="WidgetText" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text_muted</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetText.Strong">
        <item name="android:textColor">@color/text</item>
        <item name="android:textStyle">bold</item>
    </style>

    <!-- Takes the width that the count beside it leaves, so a label is truncated and a count never is. -->
    <style name="WidgetText.Label">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:layout_marginEnd">6dp</item>
        <item name="android:drawablePadding">6dp</item>
    </style>

    <style name="WidgetText.Label.Path">
        <item name="android:textColor">@color/accent</item>
    </style>

    <style name="WidgetText.Time">
        <item name="android:textSize">11sp</item>
        <item name="android:visibility">gone</item>
    </style>
</resources>

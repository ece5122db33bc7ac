<?xml version="1.0" encoding="utf-8"?>
<!-- The picker preview before Android 12, which cannot inflate a layout there. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="94dp"
    android:viewportWidth="350"
    android:viewportHeight="164">
    <path
        android:fillColor="@color/widget_background"
        android:pathData="M22,0H328a22,22 0 0 1 22,22V142a22,22 0 0 1 -22,22H22a22,22 0 0 1 -22,-22V22a22,22 0 0 1 22,-22Z" />
    <path
        android:pathData="M25,25H26"
        android:strokeColor="@color/icon_background"
        android:strokeLineCap="round"
        android:strokeWidth="18" />
    <path
        android:pathData="M27,63H112"
        android:strokeColor="@color/text"
        android:strokeLineCap="round"
        android:strokeWidth="22" />
    <path
        android:pathData="M187,26H320M187,74H300M187,122H326M114,121H144M122,139H144"
        android:strokeColor="@color/text"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M47,25H104M34,121H72M34,139H56M306,43H330M306,91H330M306,139H330"
        android:strokeColor="@color/separator"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M166,16V148"
        android:strokeColor="@color/separator"
        android:strokeLineCap="round"
        android:strokeWidth="1" />
    <path
        android:pathData="M19,96H126M19,121H20M186,43H252M186,91H216M186,139H222"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
    <path
        android:pathData="M135,96H145M19,139H20"
        android:strokeColor="@color/bot_series"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
</vector>

<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <path
        android:fillColor="@color/icon_background"
        android:pathData="M230,0H794a230,230 0 0 1 230,230V794a230,230 0 0 1 -230,230H230a230,230 0 0 1 -230,-230V230a230,230 0 0 1 230,-230Z" />
    <group android:rotation="-45" android:translateX="512" android:translateY="440">
        <path
            android:pathData="M-76,-128H-170a128,128 0 0 0 0,256H-76M76,-128H170a128,128 0 0 1 0,256H76M-124,0H124"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="76" />
    </group>
    <path
        android:pathData="M272,800H752"
        android:strokeColor="#8FCBFF"
        android:strokeLineCap="round"
        android:strokeWidth="64" />
</vector>

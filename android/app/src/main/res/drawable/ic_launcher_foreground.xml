<?xml version="1.0" encoding="utf-8"?>
<!-- The 1024-unit artwork covers the 66 dp safe zone of the 108 dp layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1664"
    android:viewportHeight="1664">
    <group android:translateX="320" android:translateY="320">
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
    </group>
</vector>

<?xml version="1.0" encoding="utf-8"?>
<!-- The progress is the human segment, the secondary progress the gap, and the background the bot segment. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:id="@android:id/background">
        <shape>
            <solid android:color="@color/bot_series" />
            <corners android:radius="3dp" />
        </shape>
    </item>
    <item android:id="@android:id/secondaryProgress">
        <clip>
            <shape>
                <solid android:color="@color/widget_background" />
                <corners android:radius="3dp" />
            </shape>
        </clip>
    </item>
    <item android:id="@android:id/progress">
        <clip>
            <shape>
                <solid android:color="@color/accent" />
                <corners android:radius="3dp" />
            </shape>
        </clip>
    </item>
</layer-list>

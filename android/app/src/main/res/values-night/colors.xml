<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#000000</color>
    <color name="widget_background">#0C0E11</color>
    <color name="text">#F2F5F8</color>
    <color name="text_muted">#98A3AF</color>
    <color name="separator">#282D34</color>
    <color name="accent">#55ABFF</color>
    <color name="bot_series">#F2A541</color>
</resources>

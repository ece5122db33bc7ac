<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#FFFFFF</color>
    <color name="widget_background">#FFFFFF</color>
    <color name="text">#0D1520</color>
    <color name="text_muted">#55626F</color>
    <color name="separator">#E2E7ED</color>
    <color name="accent">#0968D0</color>
    <color name="bot_series">#B4620A</color>

    <!-- The icons are the same in both themes. -->
    <color name="icon_background">#0968D0</color>
</resources>

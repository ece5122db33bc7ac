<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Linkperch</string>
    <string name="share_label">Shorten link</string>
    <string name="shortcut_create">New link</string>
    <string name="shortcut_stats">Stats</string>

    <string name="widget_name">Visits</string>
    <string name="widget_description">Total visits and your top links.</string>
    <string name="widget_total_visits">Total visits</string>
    <string name="widget_human">Human</string>
    <string name="widget_bot">Bot</string>
    <string name="widget_updated_at">As of %1$s</string>
    <string name="widget_no_server">Open the app to connect a server</string>
    <string name="widget_no_snapshot">Tap to load your stats</string>
    <string name="widget_no_visits">No visits recorded yet</string>

    <!-- Shown only in the widget picker. -->
    <string name="preview_total_count">18,406</string>
    <string name="preview_human_count">16,197</string>
    <string name="preview_bot_count">2,209</string>
    <string name="preview_link_1_title">Spring sale</string>
    <string name="preview_link_1_path">/spring-sale</string>
    <string name="preview_link_1_visits">4,812</string>
    <string name="preview_link_2_title">Podcast episode 42</string>
    <string name="preview_link_2_path">/ep42</string>
    <string name="preview_link_2_visits">2,605</string>
    <string name="preview_link_3_title">Talk slides</string>
    <string name="preview_link_3_path">/slides</string>
    <string name="preview_link_3_visits">1,937</string>
</resources>

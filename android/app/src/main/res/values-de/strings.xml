<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="share_label">Link kürzen</string>
    <string name="shortcut_create">Neuer Link</string>
    <string name="shortcut_stats">Statistik</string>

    <string name="widget_name">Besuche</string>
    <string name="widget_description">Alle Besuche und deine Top-Links.</string>
    <string name="widget_total_visits">Alle Besuche</string>
    <string name="widget_human">Menschen</string>
    <string name="widget_bot">Bots</string>
    <string name="widget_updated_at">Stand: %1$s</string>
    <string name="widget_no_server">Öffne die App, um einen Server zu verbinden</string>
    <string name="widget_no_snapshot">Tippe, um die Statistik zu laden</string>
    <string name="widget_no_visits">Noch keine Besuche erfasst</string>

    <!-- Shown only in the widget picker. -->
    <string name="preview_total_count">18.406</string>
    <string name="preview_human_count">16.197</string>
    <string name="preview_bot_count">2.209</string>
    <string name="preview_link_1_title">Frühlingsangebote</string>
    <string name="preview_link_1_path">/angebote</string>
    <string name="preview_link_1_visits">4.812</string>
    <string name="preview_link_2_title">Podcast-Folge 42</string>
    <string name="preview_link_2_path">/folge42</string>
    <string name="preview_link_2_visits">2.605</string>
    <string name="preview_link_3_title">Vortragsfolien</string>
    <string name="preview_link_3_path">/folien</string>
    <string name="preview_link_3_visits">1.937</string>
</resources>

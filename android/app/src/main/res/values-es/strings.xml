<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="share_label">Acortar enlace</string>
    <string name="shortcut_create">Nuevo enlace</string>
    <string name="shortcut_stats">Estadísticas</string>

    <string name="widget_name">Visitas</string>
    <string name="widget_description">El total de visitas y tus enlaces más visitados.</string>
    <string name="widget_total_visits">Visitas totales</string>
    <string name="widget_human">Personas</string>
    <string name="widget_bot">Bots</string>
    <string name="widget_updated_at">Actualizado: %1$s</string>
    <string name="widget_no_server">Abre la app para conectar un servidor</string>
    <string name="widget_no_snapshot">Toca para cargar tus estadísticas</string>
    <string name="widget_no_visits">Aún no hay visitas registradas</string>

    <!-- Shown only in the widget picker. -->
    <string name="preview_total_count">18.406</string>
    <string name="preview_human_count">16.197</string>
    <string name="preview_bot_count">2209</string>
    <string name="preview_link_1_title">Rebajas de primavera</string>
    <string name="preview_link_1_path">/rebajas</string>
    <string name="preview_link_1_visits">4812</string>
    <string name="preview_link_2_title">Episodio 42 del pódcast</string>
    <string name="preview_link_2_path">/ep42</string>
    <string name="preview_link_2_visits">2605</string>
    <string name="preview_link_3_title">Diapositivas de la charla</string>
    <string name="preview_link_3_path">/charla</string>
    <string name="preview_link_3_visits">1937</string>
</resources>

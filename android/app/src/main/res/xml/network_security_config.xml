<?xml version="1.0" encoding="utf-8"?>
<!-- A self-hosted server can have any host name, and may use plain http or a private certificate
     authority. The app shows a warning before it saves an http address. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>

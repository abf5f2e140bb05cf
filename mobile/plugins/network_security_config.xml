<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <!-- This file overrides usesCleartextTraffic. The app itself allows plain HTTP only on a private network. -->
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>

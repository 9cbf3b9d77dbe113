<!-- The shapes of docs/images/icon.svg. -->
<resources>
    <string name="logo_trail_path" translatable="false">M28.5 55C31 48 32.5 38.5 37.5 38.5C45.5 38.5 43 70 51 70C57 70 56.5 54.5 62.5 54.5C64.2 54.5 65.2 55.6 66.6 56.4M72.8 56.4h0.01M77.2 52h0.01</string>
    <string name="logo_dot_path" translatable="false">M73 42.6a5 5 0 1 0 10 0a5 5 0 1 0 -10 0</string>
</resources>

<resources>
    <string name="app_name">Wavetrail</string>
</resources>

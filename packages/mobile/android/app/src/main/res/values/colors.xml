<resources>
    <color name="brand">#0761E0</color>
    <color name="primary">#0761E0</color>
    <color name="background">#FCFCFC</color>
</resources>

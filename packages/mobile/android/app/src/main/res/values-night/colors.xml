<resources>
    <color name="primary">#0A84FF</color>
    <color name="background">#1C1C1E</color>
</resources>

<resources>
    <color name="background">#e3ede9</color>
    <color name="primary">#0f7a72</color>
    <color name="launcher_background">#0a4f4a</color>
</resources>

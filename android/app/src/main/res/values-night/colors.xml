<resources>
    <color name="background">#0d1a19</color>
    <color name="primary">#5fd0c3</color>
</resources>

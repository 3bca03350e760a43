<resources>
    <string name="app_name">Itmam</string>
</resources>

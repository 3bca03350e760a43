<resources>
    <string name="app_name">إتمام</string>
</resources>

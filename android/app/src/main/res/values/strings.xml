<resources>
    <string name="app_name">Sukat</string>
</resources>

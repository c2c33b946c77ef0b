<resources>
    <string name="app_name">Heartwood</string>
</resources>

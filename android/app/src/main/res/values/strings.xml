<resources>
    <string name="app_name">Fumikura</string>
</resources>

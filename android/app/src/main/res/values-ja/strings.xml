<resources>
    <string name="app_name">ふみくら</string>
</resources>
